import { enterPasscode, expect, expectAccessible, test as base } from './support';
import { button, closeSheet, radio, tab } from './support/controls';
import { at } from './support/scenes';

const rows = (page) => page.getByTestId('interests').getByRole('link');
const row = (page, name) => page.getByTestId('interests').getByRole('link', { name });

// Recycled rows are in no particular order in the page, so they are read by their position.
const namesInOrder = (page) =>
  rows(page).evaluateAll((links) =>
    links
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((link) => link.ariaLabel.split(',')[0]),
  );

const test = base.extend({
  /** Makes startups that leave Discover again after the test, since other tests share the server. */
  newStartup: async ({ server }, use) => {
    const ids = [];
    await use(async (name) => {
      const startup = await server.startup({ name });
      ids.push(`'${startup.id}'`);
      return startup;
    });
    await server.sql(`update startups set status = 'suspended' where id in (${ids})`);
  },
});

test('Acceptance check 5: Private ratings', async ({ openApp, server, newStartup }) => {
  const startup = await newStartup('Quietworks');
  const investor = await server.investor();
  const founder = await openApp({ as: await server.founderOf(startup), url: '/followers' });
  async function founderScreens() {
    const screens = [];
    for (const [url, lastToLoad] of [
      ['/followers', 'No followers yet'],
      [`/startups/${startup.id}`, 'The founders approved'],
    ]) {
      await founder.goto(url);
      await enterPasscode(founder);
      await expect(founder.getByText(lastToLoad)).toBeAttached();
      await founder.waitForLoadState('networkidle');
      screens.push(await founder.locator('body').ariaSnapshot());
    }
    return screens;
  }
  const before = await founderScreens();

  const page = await openApp({ as: investor, url: `/startups/${startup.id}` });
  await radio(page, '4 stars').click();
  await expect.poll(async () => (await investor.call('listRated')).items).toHaveLength(1);

  const after = await founderScreens();
  expect(after).toEqual(before);
  expect(after.join()).not.toMatch(/\bstars?\b|rating|rated/i);

  await button(page, 'Back').click();
  await tab(page, 'My interests').click();
  await tab(page, 'Rated').click();
  await expect(row(page, 'Quietworks').getByRole('img', { name: '4 stars' })).toBeVisible();
});

test('Acceptance check 6: Fund interest lifecycle', async ({ openApp, server, newStartup }) => {
  const startup = await newStartup('Signalworks');
  const investor = await server.investor();
  await (await server.investor()).call('signalInterest', at(startup, { level: 'curious' }));
  const founder = await openApp({ as: await server.founderOf(startup), url: '/followers' });
  const page = await openApp({ as: investor, url: `/startups/${startup.id}` });

  async function expectCount(count, held) {
    await expect.poll(async () => (await investor.call('listFunding')).items).toMatchObject(held);
    await Promise.all([
      founder.waitForResponse('**/founder/followers'),
      button(founder, 'Refresh').click(),
    ]);
    await expect(button(founder, 'Refresh')).toBeEnabled();
    await expect(founder.getByRole('group', { name: `I'd fund this: ${count}` })).toBeVisible();
  }
  await expectCount(1, []);

  await button(page, "I'd fund this").click();
  await expect(page.getByText('A non-binding signal')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await radio(page, 'Interested').click();
  await expectAccessible(page);
  await closeSheet(page, 'Save');
  await expectCount(2, [{ level: 'interested' }]);

  await button(page, "I'd fund this").click();
  await expect(radio(page, 'Interested')).toBeChecked();
  await radio(page, 'Very interested').click();
  await closeSheet(page, 'Change');
  await expectCount(2, [{ level: 'very_interested' }]);

  await button(page, "I'd fund this").click();
  await closeSheet(page, 'Withdraw');
  await expectCount(1, [{ state: 'withdrawn' }]);

  await button(page, 'Back').click();
  await tab(page, 'My interests').click();
  await tab(page, "I'd fund this").click();
  await expect(row(page, 'Signalworks')).toContainText('Withdrawn');
});

test('Acceptance check 11: Follower grouping', async ({ openApp, server, newStartup }) => {
  const startup = await newStartup('Groupworks');
  for (const country of ['FR', 'FR', 'DE', 'DE', 'DE', 'DE']) {
    await (await server.investor({ country })).call('follow', at(startup));
  }
  const founder = await openApp({ as: await server.founderOf(startup), url: '/followers' });
  await expect(founder.getByRole('group', { name: 'Followers: 6' })).toBeVisible();

  const page = await openApp({ as: await server.investor(), url: `/startups/${startup.id}` });
  await Promise.all([page.waitForResponse('**/follow'), button(page, 'Follow').click()]);

  await founder.getByRole('tab', { name: 'Settings' }).click();
  await founder.getByRole('tab', { name: 'Followers' }).click();
  await expect(founder.getByRole('listitem')).toHaveText([/^DEGermany5$/, /Other2$/]);
  await expect(founder.getByRole('group', { name: 'Followers: 7' })).toBeVisible();
  await expect(founder.getByText('France')).toHaveCount(0);
  await expectAccessible(founder);
});

test('My interests is sorted, searched, and edited from the row with Undo', async ({
  openApp,
  server,
  newStartup,
}) => {
  const investor = await server.investor();
  for (const [name, stars, day] of [
    ['Birch', 5, 1],
    ['Cedar', 2, 2],
    ['Älder', 3, 3],
  ]) {
    const startup = await newStartup(name);
    await investor.call('follow', { ...at(startup), query: { at: `2026-03-0${day}T12:00:00Z` } });
    await investor.call('rate', at(startup, { stars }));
  }
  await investor.call('saveNote', at(await newStartup('Rowan'), { text: 'Met Inês in Porto' }));
  const followed = (await investor.call('listFollowing')).items;
  const page = await openApp({ as: investor, url: '/interests' });
  const expectRows = (...names) => expect.poll(() => namesInOrder(page)).toEqual(names);
  await expectRows('Älder', 'Cedar', 'Birch');
  await expectAccessible(page);

  await button(page, 'Edit Cedar').click();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Following' }).click();
  await closeSheet(page, 'Done');
  await expectRows('Älder', 'Birch');
  await Promise.all([page.waitForResponse(/\/follow\?/), button(page, 'Undo').click()]);
  await expectRows('Älder', 'Cedar', 'Birch');
  expect((await investor.call('listFollowing')).items).toEqual(followed);

  await button(page, 'Sort').click();
  await radio(page, 'Stars').click();
  await expectRows('Birch', 'Älder', 'Cedar');

  await button(page, 'Your notes').click();
  await expectRows('Rowan');
  await page.getByRole('searchbox').fill('ALD');
  await expectRows('Älder');
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await page.getByRole('searchbox').fill('ines');
  await row(page, 'Rowan').click();
  await expect(button(page, 'Your private note: Met Inês in Porto')).toBeVisible();
});

test('a list of 2,000 startups pages on, and keeps only a screenful of rows', async ({
  openApp,
  server,
  newStartup,
}) => {
  const [model, investor] = [await newStartup('Model'), await server.investor()];
  await server.sql(`with made as (
    insert into startups (name, tagline, sector, stage, country, problem, solution, product, market,
      traction, status, approved_at, went_live_at, pitch_media_id)
    select 'Many ' || n, tagline, sector, stage, country, '', '', '', '', '', status, approved_at,
      went_live_at, pitch_media_id
    from startups, generate_series(1, 2000) as n where id = '${model.id}' returning id, name)
    insert into follows (user_id, startup_id, created_at)
    select '${investor.id}', id, now() - substr(name, 6)::int * interval '1 hour' from made`);
  try {
    const page = await openApp({ as: investor, url: '/interests' });
    await row(page, 'Many 1,').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 700);
      const numbers = (await namesInOrder(page)).map((name) => Number(name.slice(5)));
      expect(numbers.at(-1)).toBeGreaterThan(120);
      expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
    }).toPass({ intervals: [50] });
    expect(await rows(page).count()).toBeLessThan(40);
  } finally {
    await server.sql(`update startups set status = 'suspended' where name like 'Many %'`);
  }
});
