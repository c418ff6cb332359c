import { checkScreen, expect, test } from './support';
import { button, field, heading, shown, tab } from './support/controls';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondeley de la Fuente';
const STARTUP_NAME = 'Fictional Northern Lighthouse Cooperative';

test('the review screens fit every phone', async ({ openApp, server }) => {
  test.slow();
  const startup = await server.startup({ name: STARTUP_NAME });
  const params = { id: startup.id };
  const staff = await server.staff();
  await server.founderOf(startup, { displayName: LONG_NAME });
  await staff.call('inviteFounder', { params, body: { email: 'co-founder@example.test' } });

  const page = await openApp({ as: staff });
  const row = page.getByRole('link', { name: STARTUP_NAME }).first();
  await row.waitFor();
  await checkScreen(page, '/review');

  await row.click();
  await shown(page, 'co-founder@example.test').waitFor();
  await checkScreen(page, '/staff/startups/[id]');

  await page.getByRole('button', { name: 'Suspend' }).click();
  await field(page, 'Reason').waitFor();
  await checkScreen(page);
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Edit draft' }).click();
  await field(page, 'Tagline').fill('Light for every small harbour');
  await checkScreen(page, '/staff/startups/[id]/edit');

  const { version, content } = (await staff.call('getReview', { params })).draft;
  await staff.call('saveDraft', {
    params,
    body: { version, content: { ...content, tagline: 'Lighthouses that run on the tide' } },
  });
  await button(page, 'Save draft').click();
  await button(page, 'Keep mine').waitFor();
  await checkScreen(page);

  await button(page, 'Keep mine').click();
  await button(page, 'Preview').click();
  await shown(page, 'With your unsaved edits').waitFor();
  await checkScreen(page, '/staff/startups/[id]/preview');
});

test('the moderation screens fit every phone', async ({ openApp, server }) => {
  test.slow();
  const founder = await server.founderOf(await server.startup({ name: STARTUP_NAME }), {
    displayName: LONG_NAME,
  });
  const text = 'Send us money and we will double it.';
  const { id } = await founder.call('postUpdate', {
    body: { clientId: crypto.randomUUID(), text },
  });
  const reporter = await server.investor();
  await reporter.call('fileReport', {
    body: { targetType: 'update', targetId: id, reason: 'misleading', note: 'It asks for money.' },
  });

  const page = await openApp({ as: await server.staff(), url: '/reports' });
  const card = page.getByRole('group').filter({ hasText: text });
  await card.waitFor();
  await checkScreen(page, '/reports');

  await button(card, 'Suspend user').click();
  await field(page, 'Reason').fill('Asking investors for money, again and again.');
  await button(page, 'Suspend').click();
  await button(page, 'Suspended accounts').click();
  await shown(page, 'again and again').waitFor();
  await checkScreen(page, '/staff/suspended');
});

test('a screen first opened offline appears once the connection is back', async ({ openApp }) => {
  const page = await openApp({ as: 'staff' });
  await heading(page, 'Review').waitFor();
  await page.context().setOffline(true);
  await tab(page, 'Reports').click();
  await expect(shown(page, "You're offline")).toBeVisible();

  await page.context().setOffline(false);
  await expect(heading(page, 'Reports')).toBeVisible();
});

test('the founder screens fit every phone', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp({ as: 'founder', url: '/followers' });
  await shown(page, 'By country').waitFor();
  await checkScreen(page, '/followers');

  const startup = await server.startup({ name: STARTUP_NAME, status: 'in_review' });
  const staff = await server.staff();
  await staff.call('sendForApproval', { params: { id: startup.id }, body: { version: 1 } });
  const approval = await openApp({ as: await server.founderOf(startup), url: '/approval' });
  await button(approval, 'Approve').waitFor();
  await checkScreen(approval, '/approval');
});
