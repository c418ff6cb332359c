import { checkScreen, expect, test } from './support';
import { button, closeSheet, heading, holdBack, tab } from './support/controls';
import { currentCard, expectWatching } from './support/discover';
import { fingerOn } from './support/touch';

const LIST = /\/api\/discover(\?|$)/;
const LONGEST_NAME = 'The Fictional Cooperative for Regenerative Coastal Materials';

test.afterEach(({ server }) =>
  server.sql(`update startups set status = 'suspended' where name = '${LONGEST_NAME}'`),
);

test('Discover says when it is loading, has failed, is offline or has no match', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.investor(), url: '/settings' });
  await server.addFault({ fault: 500, match: 'GET /api/discover' });
  const release = await holdBack(page, LIST);
  await tab(page, 'Discover').tap();
  await expect(page.getByLabel('Loading startups')).toBeVisible();
  await checkScreen(page);

  release();
  await expect(button(page, 'Retry')).toBeVisible();
  await checkScreen(page);
  await button(page, 'Filters').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await checkScreen(page);
  await closeSheet(page);
  await server.clearFaults();
  await button(page, 'Retry').tap();
  await expectWatching(page, 'Tidewrap');

  await button(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: 'Mobility' }).tap();
  await page.getByRole('checkbox', { name: 'Finland' }).tap();
  await page.context().setOffline(true);
  await closeSheet(page, 'Show startups');
  await expect(heading(page, "You're offline")).toBeVisible();
  await checkScreen(page);
  await page.context().setOffline(false);
  await expect(heading(page, 'No startups match')).toBeVisible();
  await checkScreen(page);
  await button(page, 'Show all startups').tap();
  await expectWatching(page, 'Tidewrap');
});

test('the longest card fits, and search never answers for other words', async ({
  openApp,
  server,
}) => {
  const investor = await server.investor();
  const [{ posterUrl }] = (await investor.call('discover')).items;
  await server.startup({
    name: LONGEST_NAME,
    tagline: 'We grow packaging from seaweed, so that wholesalers everywhere can give up film.',
    country: 'GS',
    featured: true,
    featuredRank: -1,
    pitchMediaId: posterUrl.split('/').at(-2),
    captions: [
      {
        start: 0,
        end: 60,
        text: 'A caption runs to two lines of about forty characters, and this one fills both.',
      },
    ],
  });
  const page = await openApp({ as: investor });
  await button(page, 'Filters').tap();
  await page.getByRole('switch', { name: 'Not seen yet' }).tap();
  await page.getByRole('checkbox', { name: /South Georgia/ }).tap();
  await closeSheet(page, 'Show startups');
  await expectWatching(page, LONGEST_NAME);
  await button(page, 'Follow').tap();
  await checkScreen(page);

  await (await fingerOn(page)).swipe();
  await expect(currentCard(page).getByText("You've seen everything")).toBeVisible();
  await checkScreen(page);

  await button(page, 'Search').tap();
  await expect(page.getByRole('link').first()).toContainText(LONGEST_NAME);
  await checkScreen(page);
  await page.getByRole('searchbox').fill('zq'.repeat(40));
  await expect(heading(page, 'No startups found')).toBeVisible();
  await checkScreen(page);

  const release = await holdBack(page, LIST);
  await page.getByRole('searchbox').fill('kilnly');
  await expect(page.getByRole('progressbar')).toBeVisible();
  release();
  await expect(page.getByRole('link')).toHaveText([/Kilnly/]);

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('notaro');
  await expect(heading(page, "You're offline")).toBeVisible();
  await checkScreen(page);
  await page.context().setOffline(false);
  await expect(page.getByRole('link')).toHaveText([/Notaro/]);
});

for (const role of ['founder', 'staff'] as const) {
  test(`the ${role} role browses Discover without an investor's actions`, async ({ openApp }) => {
    const page = await openApp({ as: role });
    await button(page, 'Discover').tap();
    await expectWatching(page, 'Tidewrap');
    await expect(currentCard(page).getByRole('button')).toHaveText(['Open profile']);
    await checkScreen(page);
    await button(page, 'Back').tap();
    await expect(page).toHaveURL(/\/(updates|review)$/);
  });
}
