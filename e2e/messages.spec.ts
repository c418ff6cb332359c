import type { Page } from '@playwright/test';
import { enterPasscode, expect, expectAccessible, test } from './support';
import { button, heading } from './support/controls';
import { at, written } from './support/scenes';

const composer = (page: Page) => page.getByRole('textbox', { name: 'Write a message' });
const thread = (page: Page) => page.getByTestId('messages');
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

async function meet(server) {
  const startup = await server.startup({ name: 'Fictional Kelp' });
  return { startup, founder: await server.founderOf(startup), investor: await server.investor() };
}

async function converse(server) {
  const people = await meet(server);
  const first = await people.investor.call('messageStartup', at(people.startup, written('Hello')));
  const id = first.conversationId;
  const say = (person, text) => person.call('sendMessage', at({ id }, written(text)));
  return { ...people, id, url: `/conversations/${id}`, say };
}

test('Acceptance check 4: Anonymous messaging', async ({ openApp, server }) => {
  const people = await meet(server);
  const founder = await openApp({ as: people.founder, url: '/messages', appearance: 'light' });
  const investor = await openApp({ as: people.investor, url: `/startups/${people.startup.id}` });

  await investor
    .getByRole('button', { name: /^Ask about/ })
    .first()
    .click();
  const reveal = investor.getByRole('switch', { name: 'Reveal my name' });
  await expect(reveal).not.toBeChecked();
  await expect(reveal).toHaveText(/Founders see you as Investor · DE$/);
  await write(investor, 'How many hours, exactly?');

  await expect(founder.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();
  await expectAccessible(founder);
  await founder.getByRole('link', { name: /^Investor · DE, .*How many hours.*, 1 unread/ }).click();
  await expect(heading(founder, 'Investor · DE')).toBeVisible();
  await expect(thread(founder)).toContainText('Small firms lose hours to paperwork.');
  await expect(thread(investor)).toContainText('Seen');
  await write(founder, 'About six a week.');
  await expect(thread(investor)).toContainText('About six a week.');
  await expectAccessible(investor);

  await reveal.click();
  await investor.getByRole('textbox', { name: 'Display name' }).fill('Greta Lind');
  await expect(heading(founder, 'Investor · DE')).toBeVisible();
  await button(investor, 'Reveal').click();
  await expect(heading(founder, 'Greta Lind')).toBeVisible();
  await expect(reveal).toHaveText(/Founders see you as Greta Lind$/);
  await expectAccessible(founder);
  expect(await stored(founder)).not.toMatch(/Greta|How many hours/);

  await reveal.click();
  await expect(heading(founder, 'Investor · DE')).toBeVisible();
  await expect(founder.locator('body')).not.toContainText('Greta');
});

test('a blocked investor is refused and keeps the text, which goes through once unblocked', async ({
  openApp,
  server,
}) => {
  const { url, ...people } = await converse(server);
  const founder = await openApp({ as: people.founder, url });
  const investor = await openApp({ as: people.investor, url });

  await button(founder, 'Conversation options').click();
  await button(founder, 'Block this investor').click();
  await button(founder, 'Block').click();
  await expect(founder.getByText('You have blocked this conversation.')).toBeVisible();
  await expect(founder.getByText('Hello')).toBeHidden();

  await write(investor, 'Are you there?');
  await expect(thread(investor).getByRole('alert')).toContainText("You can't message this person.");
  await expect(thread(investor)).toContainText('Are you there?');

  await button(founder, 'Back').click();
  await founder.getByRole('tab', { name: 'Settings' }).click();
  await button(founder, 'Blocked users').click();
  await expect(founder.getByText('From a conversation')).toBeVisible();
  await expectAccessible(founder);
  await button(founder, 'Unblock').click();
  await founder.getByRole('dialog').getByRole('button', { name: 'Unblock' }).click();
  await expect(founder.getByText('Nobody is blocked')).toBeVisible();

  await button(investor, 'Retry').click();
  await button(founder, 'Back').click();
  await founder.getByRole('tab', { name: /^Messages/ }).click();
  await expect(founder.getByRole('link', { name: /Are you there\?, \d unread/ })).toBeVisible();
});

test('after a time offline, both sides catch up and nothing arrives twice', async ({
  openApp,
  server,
}) => {
  const { url, id, say, founder, investor } = await converse(server);
  const page = await openApp({ as: investor, url });
  await expect(thread(page)).toContainText('Hello');

  await page.context().setOffline(true);
  await server.dropSockets();
  await write(page, 'First');
  await write(page, 'Second');
  await expect(thread(page).getByText('Pending')).toHaveCount(2);
  await say(founder, 'Missed');
  await composer(page).fill('Half a thought');
  await server.addFault({ fault: 'drop-answer', match: 'POST .*/messages', times: 1 });
  await page.context().setOffline(false);

  await expect(thread(page).getByText('Pending')).toHaveCount(0);
  await expect(thread(page).getByText(/^(Hello|Missed|First|Second)$/)).toHaveText([
    'Second',
    'First',
    'Missed',
    'Hello',
  ]);
  expect((await founder.call('listMessages', { params: { id } })).items).toHaveLength(4);

  await page.reload();
  await enterPasscode(page);
  await expect(composer(page)).toHaveValue('Half a thought');
});

test('a thread of 10,000 messages opens on one page, and keeps its place while more arrive', async ({
  openApp,
  server,
}) => {
  const { url, id, say, founder, investor } = await converse(server);
  await server.sql(`insert into messages (conversation_id, position, sender_id, from_founder, text, read_at)
    select '${id}', n, '${founder.id}', true, 'No. ' || n, now() from generate_series(2, 10000) n`);
  await server.sql(`update conversations set last_position = 10000 where id = '${id}'`);
  const page = await openApp({ as: investor, url });
  const bubbles = thread(page).getByText(/^No\. \d+$/);
  await expect(thread(page).getByText('No. 10000')).toBeInViewport();

  const older = thread(page).getByText('No. 9800');
  await expect(async () => {
    await thread(page).evaluate((list) => (list.scrollTop += 1000));
    await expect(older).toBeAttached({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await older.scrollIntoViewIfNeeded();
  await expect.poll(() => bubbles.count()).toBeLessThan(150);

  const { y } = await older.boundingBox();
  await say(founder, 'The latest');
  const jump = page.getByRole('button', { name: 'New messages' });
  await expect(jump).toBeVisible();
  await expect.poll(async () => (await older.boundingBox()).y).toBeCloseTo(y, -1);
  expect(await investor.call('getUnreadCount')).toEqual({ count: 1 });

  await jump.click();
  await expect(thread(page).getByText('The latest')).toBeInViewport();
  await expect.poll(() => investor.call('getUnreadCount')).toEqual({ count: 0 });
});

test('a founder asks the platform team, and staff answer from the inbox', async ({
  openApp,
  server,
}) => {
  const startup = await server.startup({ name: 'Fictional Chat' });
  const founder = await openApp({ as: await server.founderOf(startup), url: '/messages' });
  const staff = await openApp({ as: await server.staff(), url: '/inbox' });

  await founder.getByRole('link', { name: /^Platform team/ }).click();
  await write(founder, 'Can we change our video?');
  await staff.getByRole('link', { name: /^Fictional Chat, .*, 1 unread/ }).click();
  await write(staff, 'Of course.');
  await expect(thread(founder)).toContainText(/Of course\.Fictional Staff/);
  await expect(founder.getByRole('button', { name: 'Conversation options' })).toBeHidden();
});

test('a founder who was removed from the team is told so, and offered no chat', async ({
  openApp,
  server,
}) => {
  const founder = await server.founderOf({ id: null });
  const page = await openApp({ as: founder, url: '/messages' });
  await expect(heading(page, 'You are no longer on a team')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});
