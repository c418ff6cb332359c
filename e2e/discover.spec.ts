import { checkScreen, enterPasscode, expect, test } from './support';
import { button, closeSheet } from './support/controls';
import { currentCard, expectWatching, playingCount } from './support/discover';
import { fingerOn } from './support/touch';

const video = (page, read) => currentCard(page).locator('video').evaluate(read);
const secondOf = (page) => video(page, (player) => player.currentTime);

test('swiping plays one pitch at a time, with the sound choice and the place kept', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.investor() });
  const finger = await fingerOn(page);
  await expectWatching(page, 'Tidewrap');
  await expect(currentCard(page).getByText('Not a recommendation')).toBeVisible();
  await expect(currentCard(page).getByTestId('caption')).toBeVisible();
  expect(await video(page, (player) => player.muted)).toBe(true);
  await checkScreen(page, '/discover');

  await test.step('a tap turns the sound on, for the next card too', async () => {
    await page.touchscreen.tap(150, 300);
    await expect(button(page, 'Turn sound off')).toBeVisible();
    await expect(currentCard(page).getByTestId('caption')).toBeHidden();
    await finger.swipe();
    await expectWatching(page, 'Kilnly');
    expect(await video(page, (player) => player.muted)).toBe(false);
  });

  await test.step('the next pitch moves before the finger lifts, and a drag can be taken back', async () => {
    await finger.down({ x: 150, y: 470 });
    await finger.move({ x: 150, y: 170 });
    const next = page.locator('[inert]', { hasText: 'Notaro' }).locator('video');
    await expect.poll(() => next.evaluate((player) => player.currentTime)).toBeGreaterThan(0);
    expect(await playingCount(page)).toBe(1);
    await finger.move({ x: 150, y: 470 });
    await finger.up();
    await expectWatching(page, 'Kilnly');
    await expect.poll(() => next.evaluate((player) => player.currentTime)).toBe(0);
  });

  await test.step('a hold plays at 2× until the finger lifts', async () => {
    await finger.down({ x: 150, y: 300 });
    await expect.poll(() => video(page, (player) => player.playbackRate)).toBe(2);
    await finger.up();
    await expect.poll(() => video(page, (player) => player.playbackRate)).toBe(1);
    await expect(button(page, 'Turn sound off')).toBeVisible();
  });

  await test.step('dragging the line seeks, and a profile gives back the same second', async () => {
    await button(page, 'Pause').tap();
    const line = await currentCard(page).getByRole('slider').boundingBox();
    const y = line.y + line.height - 8;
    await finger.down({ x: 20, y });
    await finger.move({ x: line.width / 2, y });
    await finger.up();
    await expect.poll(() => secondOf(page)).toBeCloseTo(8, 0);

    await button(page, 'Open profile').tap();
    await expect(page).toHaveURL(/\/startups\//);
    await expect(page.locator('video')).toHaveCount(1);
    await button(page, 'Back').tap();
    await expect(currentCard(page).getByRole('heading', { name: 'Kilnly' })).toBeVisible();
    expect(await secondOf(page)).toBeCloseTo(8, 0);
    await button(page, 'Play').tap();
  });

  await test.step('another tab is silent, and a launch starts muted', async () => {
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect.poll(() => playingCount(page)).toBe(0);
    await page.getByRole('tab', { name: 'Discover' }).tap();
    await expectWatching(page, 'Kilnly');
    await page.reload();
    await enterPasscode(page);
    await expectWatching(page, 'Tidewrap');
    expect(await video(page, (player) => player.muted)).toBe(true);
  });
});

test('the wheel and the keys page to the end, with three players at most', async ({
  openApp,
  server,
}) => {
  const investor = await server.investor();
  const names = [];
  for (let cursor; cursor !== null;) {
    const answer = await investor.call('discover', { query: { cursor } });
    names.push(...answer.items.map(({ name }) => name));
    cursor = answer.nextCursor;
  }
  const page = await openApp({
    as: investor,
    viewport: { width: 1200, height: 800 },
    isMobile: false,
    hasTouch: false,
  });
  await expectWatching(page, names[0]);
  await page.mouse.move(600, 300);
  await page.mouse.wheel(0, 120);
  await expectWatching(page, names[1]);
  await button(page, 'Previous startup').click();

  for (const name of names) {
    await expect(currentCard(page).getByRole('heading', { name, exact: true })).toBeVisible();
    expect(await page.locator('video').count()).toBeLessThanOrEqual(3);
    await page.keyboard.press('ArrowDown');
  }
  await expect(currentCard(page).getByText("You've seen everything")).toBeVisible();
  expect(await playingCount(page)).toBe(0);
  await button(page, 'Back to the start').click();
  await expectWatching(page, names[0]);
});

test('a pitch that fails shows its poster and Retry, and the feed goes on', async ({
  openApp,
  server,
}) => {
  const investor = await server.investor();
  const [{ posterUrl }] = (await investor.call('discover')).items;
  await server.addFault({ fault: 500, match: posterUrl.replace('poster.webp', '.*mp4') });
  const page = await openApp({ as: investor });
  const finger = await fingerOn(page);
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(currentCard(page).locator(`img[src$="${posterUrl}"]`)).toBeVisible();
  await checkScreen(page);

  await finger.swipe();
  await expectWatching(page, 'Kilnly');
  await finger.swipe('previous');
  await expect(button(page, 'Retry')).toBeVisible();
  await server.clearFaults();
  await button(page, 'Retry').tap();
  await expectWatching(page, 'Tidewrap');
});

test('filters narrow the feed, and search finds a misspelt name', async ({ openApp, server }) => {
  const page = await openApp({ as: await server.investor() });
  await button(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: 'Mobility' }).tap();
  await page.getByRole('checkbox', { name: 'Belgium' }).tap();
  await checkScreen(page);
  await closeSheet(page, 'Show startups');
  await expectWatching(page, 'Vélomule');
  await button(page, 'Clear filters: Mobility, Belgium').tap();
  await expectWatching(page, 'Tidewrap');

  await button(page, 'Search').tap();
  await page.getByRole('searchbox').fill('SANAPOLO');
  await expect(page.getByRole('link')).toHaveText([/Sanapöllö/]);
  expect(await playingCount(page)).toBe(0);
  await checkScreen(page, '/search');
  await page.getByRole('link').tap();
  await expect(page).toHaveURL(/\/startups\//);
});
