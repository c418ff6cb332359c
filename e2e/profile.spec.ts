import { enterPasscode, expect, expectAccessible, test } from './support';
import { button, closeSheet, heading, holdBack, radio, tab } from './support/controls';

async function firstStartup(person) {
  const { items } = await person.call('discover');
  return person.call('getStartup', { params: { id: items[0].id } });
}

test('a profile opens from its card before the server answers, and can be read section by section', async ({
  openApp,
  server,
}) => {
  const investor = await server.investor();
  const startup = await firstStartup(investor);
  const page = await openApp({ as: investor });
  const answer = await holdBack(page, `**/api/startups/${startup.id}`);

  await button(page, 'Open profile').click();
  const profile = page.getByTestId('profile');
  await expect(heading(profile, startup.name)).toBeVisible();
  await expect(profile.getByText('No money moves here, and nothing here is advice.')).toBeVisible();
  await expect(profile.getByText('Not a recommendation')).toBeVisible();
  await expect(heading(page, 'Problem')).toBeHidden();

  answer();
  for (const text of [
    ...['problem', 'solution', 'product', 'market', 'traction'].map((key) => startup[key]),
    ...startup.milestones.map(({ title }) => title),
    ...startup.team.map(({ role }) => role),
    ...startup.faqs.flatMap(({ question, answer }) => [question, answer]),
    'The founders approved this profile on',
  ]) {
    await expect(profile).toContainText(text);
  }
  await expectAccessible(page);

  // The pitch grows while it plays, which moves every section.
  await button(page, `Play ${startup.name}'s pitch`).click();
  await expect
    .poll(() => profile.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  await tab(page, 'Market').click();
  const gapBelowBar = async () => {
    const bar = await page.getByRole('tablist', { name: 'Sections' }).boundingBox();
    const title = await heading(page, 'Market').boundingBox();
    return title.y - (bar.y + bar.height);
  };
  await expect.poll(async () => Math.abs((await gapBelowBar()) - 18)).toBeLessThan(4);
  await expect(tab(page, 'Market')).toHaveAttribute('aria-selected', 'true');

  await heading(page, 'Team').evaluate((title) => title.scrollIntoView());
  await expect(tab(page, 'Team')).toHaveAttribute('aria-selected', 'true');
  await expect(tab(page, 'Team')).toBeInViewport();

  await button(page, 'Ask about this: Traction').click();
  await expect(page.getByRole('textbox', { name: 'Write a message' })).toBeVisible();
  await expect(page.getByText(startup.traction.slice(0, 40)).filter({ visible: true })).toHaveCount(
    1,
  );
});

test('a change shows on the card and the profile at once, and is taken back if it fails', async ({
  openApp,
  server,
}) => {
  const investor = await server.investor();
  const { id, name } = await firstStartup(investor);
  const held = async () => (await investor.call('getStartup', { params: { id } })).mine;
  const page = await openApp({ as: investor });
  const profile = page.getByTestId('profile');
  const answer = await holdBack(page, '**/follow');
  await server.addFault({ fault: 500, match: `PUT .*/follow`, times: 1 });

  await button(page, 'Follow').click();
  await button(page, 'Open profile').click();
  await expect(button(profile, 'Following')).toBeVisible();
  answer();
  await expect(page.getByText(`Couldn't follow ${name}.`)).toBeVisible();
  await expect(button(profile, 'Follow')).toBeVisible();

  // The first call is the slowest, so the later ones would overtake it if they did not wait.
  await server.addFault({ fault: 'delay', delayMs: 1000, match: 'PUT .*/rating', times: 1 });
  for (const stars of [5, 2, 3])
    await profile.getByRole('radio', { name: `${stars} stars` }).click();
  await button(profile, 'Follow').click();
  await expect.poll(held).toMatchObject({ following: true });
  expect(await held()).toMatchObject({ stars: 3 });

  await button(page, 'Back').click();
  await expect(button(page, 'Following')).toBeVisible();
  await expect(button(page, 'Rated 3')).toBeVisible();
  await investor.call('unfollow', { params: { id } });
});

test('a shared link leads through sign-in to the profile', async ({ openApp, server }) => {
  const investor = await server.investor();
  const { id, name } = await firstStartup(investor);
  const sender = await openApp({
    as: 'staff',
    url: `/startups/${id}`,
    appearance: 'light',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(sender, 'Share').click();
  await expect(sender.getByText('Link copied')).toBeVisible();
  await expectAccessible(sender);

  const page = await openApp({ url: await sender.evaluate(() => navigator.clipboard.readText()) });
  await button(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(investor.email);
  await page.getByLabel('Password', { exact: true }).fill(investor.password);
  await button(page, 'Sign in').click();
  await enterPasscode(page);

  await expect(heading(page.getByTestId('profile'), name)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/discover$/);
});

test('a report from a profile needs a reason, survives a failure and reaches staff once', async ({
  openApp,
  server,
}) => {
  const [investor, staff] = [await server.investor(), await server.staff()];
  const { id, name } = await firstStartup(investor);
  const page = await openApp({ as: investor, url: `/startups/${id}` });
  const note = 'The pilot numbers differ from their own site.';

  await button(page, 'Report').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill(note);
  await button(page, 'Send report').click();
  await expect(page.getByText('Choose a reason.')).toBeVisible();

  await server.addFault({ fault: 500, match: 'POST /api/reports', times: 1 });
  await radio(page, 'Misleading').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await closeSheet(page, 'Send report');
  await expect(page.getByText('Report sent.')).toBeVisible();

  const filed = (await staff.call('listReports')).items.filter((report) => report.note === note);
  expect(filed).toMatchObject([
    { targetType: 'startup', reason: 'misleading', content: { startupName: name } },
  ]);
  await staff.call('dismissReport', { params: { id: filed[0].id } });
});
