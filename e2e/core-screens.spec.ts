import { randomUUID } from 'node:crypto';
import { checkScreen, enterPasscode, expect, test as base } from './support';
import { button, closeSheet, heading, holdBack, radio, shown, tab } from './support/controls';
import { at, written } from './support/scenes';

const STARTUP = 'Fictional Cooperative for Seaweed Packaging of Northern Spain';
const FOUNDER = 'Fictional Maria Magdalena Wiśniewska Oyelaran of Antwerp';
const INVESTOR = 'Fictional Maximilian Alexander von Hohenberg zu Lindau';
const LINK = `https://example.test/${'a-very-long-address/'.repeat(4)}`;

async function checkSheet(page, opener, name) {
  await opener.click();
  await page.getByRole('dialog', { name }).waitFor();
  await checkScreen(page);
}

const test = base.extend({
  /** People with names as long as they may be, who have done everything once. */
  cast: async ({ server }, use) => {
    const startup = await server.startup({ name: STARTUP });
    const founder = await server.founderOf(startup, { displayName: FOUNDER });
    const investor = await server.investor({ displayName: INVESTOR });
    const update = await founder.call('postUpdate', { body: written(`We shipped. ${LINK}`) });
    await investor.call('follow', at(startup));
    await investor.call('rate', at(startup, { stars: 4 }));
    await investor.call('signalInterest', at(startup, { level: 'very_interested' }));
    await investor.call('saveNote', at(startup, { text: 'Ask about shelf life in the spring.' }));
    await investor.call('likeUpdate', at(update));
    const comment = await investor.call('postComment', at(update, written('Who bought it?')));
    await founder.call(
      'postComment',
      at(update, { ...written('A grocer.'), parentId: comment.id }),
    );
    const first = await investor.call('messageStartup', at(startup, written('Are pilots paid?')));
    const thread = { id: first.conversationId };
    await founder.call('sendMessage', at(thread, written(`Nine of them are. ${LINK}`)));
    await use({ startup, founder, investor, update, comment, thread });
    // Other tests share the server, and expect the demo's Discover.
    await server.sql(`update startups set status = 'suspended' where id = '${startup.id}'`);
  },
});

test('profile screens', async ({ openApp, cast }) => {
  const page = await openApp({ as: cast.investor, url: `/startups/${cast.startup.id}` });
  await shown(page, 'We shipped.').waitFor();
  await checkScreen(page, '/startups/[id]');

  await checkSheet(page, button(page, "I'd fund this"), "I'd fund this");
  await closeSheet(page);
  await checkSheet(page, page.getByRole('button', { name: 'Your private note' }), 'Your note');
  await closeSheet(page);
  await checkSheet(page, button(page, 'Report'), 'Report this startup');
  await closeSheet(page);

  await button(page, 'Ask about this: Traction').click();
  await shown(page, 'Nine of them').waitFor();
  await checkScreen(page, '/startups/[id]/message');
});

test('the rating sheet, which keeps what it saved, and a first message', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.investor() });
  await button(page, 'Rate').click();
  await radio(page, '3 stars').click();
  await page.getByRole('textbox', { name: 'Private note' }).fill('Ask about margins.');
  await page.getByText('Saved', { exact: true }).waitFor();
  await checkScreen(page);
  // Once the server has answered, the sheet has only the cache to go by.
  await expect(radio(page, '3 stars')).toBeChecked();
  await closeSheet(page, 'Done');
  await button(page, 'Message').click();
  await shown(page, 'Ask anything.').waitFor();
  await checkScreen(page);
});

test('My interests screens', async ({ openApp, cast }) => {
  const page = await openApp({ as: cast.investor, url: '/interests' });
  await shown(page, STARTUP).waitFor();
  await checkScreen(page, '/interests');
  await checkSheet(page, button(page, `Edit ${STARTUP}`), STARTUP);
  await closeSheet(page);
  await checkSheet(page, button(page, 'Sort'), 'Sort by');
  await closeSheet(page);

  await tab(page, 'Liked updates').click();
  await shown(page, 'We shipped.').waitFor();
  await checkScreen(page);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('no such thing');
  await heading(page, 'Nothing found').waitFor();
  await checkScreen(page);
});

test('Feed screens', async ({ openApp, cast }) => {
  const demo = await openApp({ as: 'investor', url: '/feed' });
  await demo.getByRole('article').first().waitFor();
  await checkScreen(demo, '/feed');

  const page = await openApp({ as: cast.investor, url: `/update/${cast.update.id}` });
  await button(page, `Reply to ${FOUNDER}'s comment`).click();
  await checkScreen(page, '/update/[id]');
  await checkSheet(page, button(page, `Options for ${FOUNDER}'s comment`), 'Comment by');
  await checkSheet(page, button(page, 'Block author'), 'Block');
  await closeSheet(page, 'Block');
  await shown(page, 'Blocked.').waitFor();

  await page.goto('/account/blocked');
  await enterPasscode(page);
  await button(page, 'Unblock').waitFor();
  await checkScreen(page, '/account/blocked');
});

test("an investor's message screens", async ({ openApp, cast }) => {
  const page = await openApp({ as: cast.investor, url: '/messages' });
  const row = page.getByRole('link', { name: STARTUP });
  await row.waitFor();
  await checkScreen(page, '/messages');
  await row.click();
  await checkSheet(page, page.getByRole('switch', { name: 'Reveal my name' }), 'Reveal your name?');
  await closeSheet(page, 'Reveal');

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Write a message' }).fill('And the others?');
  await button(page, 'Send').click();
  await shown(page, 'Pending').waitFor();
  await checkScreen(page, '/conversations/[id]');

  await cast.founder.call('createBlock', { body: { conversationId: cast.thread.id } });
  await page.context().setOffline(false);
  await shown(page, 'Not sent').waitFor();
  await checkScreen(page);
});

test("a founder's updates and message screens", async ({ openApp, cast }) => {
  await cast.investor.call('setNameRevealed', at(cast.thread, { nameRevealed: true }));
  const page = await openApp({ as: cast.founder });
  await shown(page, 'We shipped.').waitFor();
  await checkScreen(page, '/updates');

  await page.getByRole('tab', { name: 'Messages' }).click();
  await shown(page, INVESTOR).waitFor();
  await checkScreen(page);
  await page.getByRole('link', { name: 'Platform team' }).click();
  await heading(page, 'Write to the platform team').waitFor();
  await checkScreen(page, '/team-chat');
  await button(page, 'Back').click();

  await page.getByRole('link', { name: INVESTOR }).click();
  await checkSheet(page, button(page, 'Conversation options'), 'Options');
  await button(page, 'Block this investor').click();
  await closeSheet(page, 'Block');
  await button(page, 'Unblock').waitFor();
  await checkScreen(page);
});

test('inbox, news and notice screens', async ({ openApp, server, cast }) => {
  const staff = await server.staff();
  const desk = await openApp({ as: staff, url: '/inbox' });
  await shown(desk, STARTUP).waitFor();
  await checkScreen(desk, '/inbox');
  await desk.goto('/staff/news');
  await enterPasscode(desk);
  await button(desk, 'Send news').click();
  await desk.getByRole('alert').first().waitFor();
  await checkScreen(desk, '/staff/news');

  const body = { ...written(`Search them too. ${LINK}`), title: 'Notes are now in My interests' };
  const news = await staff.call('announce', { body });
  const page = await openApp({ as: cast.investor, url: `/announcements/${news.id}` });
  await heading(page, body.title).waitFor();
  await checkScreen(page, '/announcements/[id]');

  await cast.founder.call('fileReport', {
    body: { targetType: 'comment', targetId: cast.comment.id, reason: 'spam' },
  });
  const report = (await staff.call('listReports')).items.at(-1);
  await staff.call('removeReported', at(report, { reason: 'It was posted under every update.' }));
  await button(page, 'I understand').waitFor();
  await checkScreen(page);
});

test('a new investor meets a slow, a failing and an empty list', async ({ openApp, server }) => {
  const page = await openApp({ as: await server.investor(), url: '/settings' });
  const answer = await holdBack(page, /\/api\/feed/);
  await server.addFault({ fault: 500, match: 'GET /api/feed' });
  await tab(page, 'Feed').click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await checkScreen(page);

  answer();
  await button(page, 'Retry').waitFor();
  await checkScreen(page);

  await server.clearFaults();
  await button(page, 'Retry').click();
  await heading(page, 'No updates yet').waitFor();
  await tab(page, 'My interests').click();
  await tab(page, "I'd fund this").click();
  await heading(page, 'No interest signalled yet').waitFor();
  await checkScreen(page);
});

test('a link to something gone says so, and offers the way back', async ({ openApp }) => {
  const page = await openApp({ as: 'investor', url: '/no/such/page' });
  await checkScreen(page, '/+not-found');
  for (const [path, thing] of [
    [`/startups/${randomUUID()}`, 'startup'],
    [`/update/${randomUUID()}`, 'update'],
    [`/conversations/${randomUUID()}`, 'conversation'],
    ['/announcements/cut-short', 'news'],
  ]) {
    await page.goto(path);
    await enterPasscode(page);
    await expect(heading(page, `This ${thing} is not available`)).toBeVisible();
  }
  await checkScreen(page);
  await button(page, 'Go back').click();
  await expect(page).toHaveURL('/discover');
});
