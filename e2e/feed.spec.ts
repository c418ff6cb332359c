import { WORDING } from '@founder-video/contract';
import { enterPasscode, expect, expectAccessible, test } from './support';
import { button } from './support/controls';
import { at, written } from './support/scenes';

const post = (founder, text) => founder.call('postUpdate', { body: written(text) });
const tab = (page, name) => page.getByRole('tab', { name });
const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });

async function scene(server, { following = true } = {}) {
  const startup = await server.startup({ name: 'Alder' });
  const [founder, investor] = [await server.founderOf(startup), await server.investor()];
  const update = await post(founder, 'We opened a workshop.');
  if (following) await investor.call('follow', at(startup));
  return { startup, founder, investor, update };
}

async function writeComment(page, words) {
  await page.getByRole('textbox', { name: 'Write a comment' }).fill(words);
  await button(page, 'Send').click();
}

test('Acceptance check 3: Follow to feed', async ({ openApp, server }) => {
  const { startup, founder, investor } = await scene(server, { following: false });
  const page = await openApp({ as: investor, url: `/startups/${startup.id}` });
  await expect(text(page, 'We opened a workshop.')).toBeVisible();
  await button(page, 'Follow').click();
  await button(page, 'Back').click();
  await tab(page, 'Feed').click();
  await expect(text(page, 'We opened a workshop.')).toBeVisible();

  await post(founder, 'Our first order shipped.');
  await expect(text(page, 'Our first order shipped.')).toBeInViewport();
  const topOf = async (words) => (await text(page, words).boundingBox()).y;
  await expect
    .poll(
      async () =>
        (await topOf('We opened a workshop.')) - (await topOf('Our first order shipped.')),
    )
    .toBeGreaterThan(0);
});

test('Acceptance check 8: Blocking', async ({ openApp, server }) => {
  const { startup, founder, investor, update } = await scene(server);
  const { conversationId } = await investor.call('messageStartup', at(startup, written('Hello')));
  await investor.call('postComment', at(update, written('This will never work.')));
  await (await server.investor()).call('postComment', at(update, written('Good luck!')));

  const blocker = await openApp({ as: founder });
  await text(blocker, 'We opened a workshop.').click();
  await text(blocker, 'This will never work.').hover();
  await blocker.mouse.down();
  await expect(button(blocker, 'Report')).toBeVisible();
  await blocker.mouse.up();
  await button(blocker, 'Block author').click();
  await button(blocker, 'Block').click();
  await expect(text(blocker, 'This will never work.')).toBeHidden();
  await expect(text(blocker, 'Good luck!')).toBeVisible();
  await expect(blocker.getByRole('img', { name: '2 comments' })).toBeVisible();

  const blocked = await openApp({ as: investor, url: `/conversations/${conversationId}` });
  await blocked.getByRole('textbox', { name: 'Write a message' }).fill('Are you there?');
  await button(blocked, 'Send').click();
  await expect(text(blocked, WORDING.cannotMessage)).toBeVisible();
  const thread = await founder.call('listMessages', at({ id: conversationId }));
  expect(JSON.stringify(thread)).not.toContain('Are you there?');
});

test('Acceptance check 9: Offline comment', async ({ openApp, server }) => {
  const { founder, investor, update } = await scene(server);
  const published = async () =>
    (await founder.call('listComments', at(update))).items.map((comment) => comment.text);
  const page = await openApp({ as: investor, url: '/feed' });
  await expect(text(page, 'We opened a workshop.')).toBeVisible();
  await page.waitForFunction(() => localStorage.cache?.includes('We opened a workshop.'));

  await page.context().setOffline(true);
  await expect(text(page, WORDING.offline)).toBeVisible();
  await text(page, 'We opened a workshop.').click();
  await writeComment(page, 'Written on a plane');
  await expect(text(page, WORDING.pending)).toBeVisible();
  expect(await published()).toEqual([]);
  await page.context().setOffline(false);
  await expect(text(page, WORDING.pending)).toBeHidden();
  expect(await published()).toEqual(['Written on a plane']);

  await test.step('with the app restarted while offline', async () => {
    // A phone has the app installed, so here its files load while the API and socket do not.
    let isCut = true;
    await page.route('**/api/**', (route) => (isCut ? route.abort() : route.continue()));
    await page.routeWebSocket(/socket\.io/, (link) =>
      isCut ? link.close() : link.connectToServer(),
    );
    await page.context().setOffline(true);
    await writeComment(page, 'Written before a restart');
    await button(page, 'Like, 0 likes').click();
    await page.waitForFunction(() => localStorage.outbox?.includes('likeUpdate'));
    await page.context().setOffline(false);
    await page.reload();
    await enterPasscode(page);
    await expect(text(page, 'Written before a restart')).toBeVisible();
    // Beside the comment, and beside the like.
    await expect(text(page, WORDING.pending)).toHaveCount(2);
    await expect(button(page, 'Unlike, 1 like')).toBeVisible();
    expect(await published()).toHaveLength(1);

    await page.context().setOffline(true);
    isCut = false;
    await page.context().setOffline(false);
    await expect(text(page, WORDING.pending)).toHaveCount(0);
    expect(await published()).toEqual(['Written on a plane', 'Written before a restart']);
    await expect.poll(async () => (await founder.call('getUpdate', at(update))).likeCount).toBe(1);
    await expect(page.getByRole('img', { name: '2 comments' })).toBeVisible();
  });
});

test('Acceptance check 10: Notification preference', async ({ openApp, server }) => {
  const { startup, founder, investor } = await scene(server);
  const witness = await server.investor();
  await witness.call('follow', at(startup));
  const pushedTo = async ({ id }) =>
    (await server.pushes())
      .filter(({ payload }) => payload.subjectId === id)
      .map(({ userId }) => userId);
  const wantsPush = async () => (await investor.call('getNotificationPrefs')).newUpdate;

  const page = await openApp({ as: investor, url: '/settings' });
  const toggle = page.getByRole('switch', { name: 'New update from followed' });
  await toggle.click();
  await expect.poll(wantsPush).toBe(false);
  const quiet = await post(founder, 'Quiet news');
  await expect.poll(() => pushedTo(quiet)).toEqual([witness.id]);

  await toggle.click();
  await expect.poll(wantsPush).toBe(true);
  const loud = await post(founder, 'Loud news');
  await button(page, 'View').click();
  await expect(text(page, 'Loud news')).toBeVisible();
  expect(await pushedTo(loud)).toContain(investor.id);
  expect(await pushedTo(quiet)).toEqual([witness.id]);
});

test('a reader sees comments arrive, and their own at the end of a long thread', async ({
  openApp,
  server,
}) => {
  const { founder, investor, update } = await scene(server);
  const page = await openApp({ as: investor, url: `/update/${update.id}`, appearance: 'light' });
  await expect(page.getByText('No comments yet.')).toBeVisible();
  await founder.call('postComment', at(update, written('Ask us anything.')));
  await expect(text(page, 'Founder')).toBeVisible();
  await expectAccessible(page);

  await server.sql(`insert into comments (update_id, author_id, is_founder, text)
    select '${update.id}', '${founder.id}', true, 'Note ' || n from generate_series(1, 70) n`);
  await founder.call('postComment', at(update, written('Last note')));
  await expect(text(page, 'Note 1')).toBeVisible();
  await writeComment(page, 'Thank you all');
  await expect(page.getByRole('button', { name: 'Reply to your comment' })).toBeInViewport();
  await expect(text(page, 'Thank you all')).toBeInViewport();
  await button(page, 'Show more comments').click();
  await expect(text(page, 'Note 30')).toBeInViewport();
});

test("the carousel pages through photos, and an update's video plays in place", async ({
  openApp,
}) => {
  const page = await openApp({ as: 'founder' });
  await expect(page.getByRole('img', { name: /photo, 1 of/ })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^1\/\d, show the next/ }).click();
  await expect(page.getByRole('img', { name: /photo, 2 of/ })).toBeInViewport({ ratio: 0.95 });

  await button(page, "Play Tidewrap's video").click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.2);
});
