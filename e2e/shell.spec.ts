import { WORDING } from '@founder-video/contract';
import { randomUUID } from 'node:crypto';
import { enterPasscode, expect, expectAccessible, test } from './support';

async function signIn(page, { email, password }) {
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

test('a shared link survives sign-in and the passcode, and Back leads to Discover', async ({
  openApp,
  server,
}) => {
  const startup = await server.startup({ name: 'Linked Works' });
  const page = await openApp({ url: `/startups/${startup.id}` });
  await signIn(page, await server.investor());
  await enterPasscode(page);

  await expect(page.getByText('Small firms lose hours to paperwork.')).toBeVisible();
  await expect(page).toHaveURL(`/startups/${startup.id}`);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a sign-in that is never answered shows a spinner, then can be tried again', async ({
  openApp,
  server,
}) => {
  await server.addFault({ fault: 'timeout', match: 'POST .*/sign-in', times: 1 });
  const page = await openApp();
  await signIn(page, await server.investor());
  await expect(page.getByRole('progressbar')).toBeVisible();

  await expect(page.getByText('The server is taking too long.')).toBeVisible({ timeout: 40_000 });
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await enterPasscode(page);
  await expect(page).toHaveURL('/discover');
});

test('every investor tab opens offline, and no founder or staff screen is loaded', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.investor(), url: '/settings' });
  await page.context().setOffline(true);
  for (const name of ['Feed', 'Messages', 'My interests']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByText(WORDING.offline)).toHaveCount(0);
  await expect(page.getByText("You're offline")).toHaveCount(0);
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(loaded.filter((name) => /Screen-\w+\.js/.test(name))).toEqual([]);
});

test('tapping the open tab again returns its list to the top', async ({ openApp }) => {
  const page = await openApp({
    as: 'investor',
    url: '/feed',
    viewport: { width: 390, height: 600 },
  });
  const scrolled = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map((div) => div.scrollTop)),
    );
  await page.mouse.move(195, 300);
  await expect.poll(() => page.mouse.wheel(0, 300).then(scrolled)).toBeGreaterThan(200);

  await page.getByRole('tab', { name: 'Feed' }).tap();
  await expect.poll(scrolled).toBe(0);
});

test("a founder's tab bar counts new messages, and their disk holds no conversation", async ({
  openApp,
  server,
}) => {
  const startup = await server.startup();
  const investor = await server.investor({ displayName: 'Revealed Person' });
  const page = await openApp({
    as: await server.founderOf(startup),
    viewport: { width: 320, height: 640 },
  });
  const body = { clientId: randomUUID(), text: 'A private question' };
  const { conversationId: id } = await investor.call('messageStartup', {
    params: { id: startup.id },
    body,
  });
  await investor.call('setNameRevealed', { params: { id }, body: { nameRevealed: true } });

  await page.getByRole('tab', { name: 'Messages, 1 new' }).tap();
  await expect(page.getByText('Revealed Person')).toBeVisible();
  await page.getByRole('tab', { name: 'Followers' }).tap();
  const disk = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(disk).toContain('getFollowers');
  expect(await disk()).not.toMatch(/Revealed Person|A private question/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'New update' }).last().tap();
  await expect(page).toHaveURL('/compose');
});

test('an unknown address offers the way back', async ({ openApp }) => {
  const page = await openApp({ url: '/no/such/page' });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to the start' }).tap();
  await expect(page).toHaveURL('/welcome');
});
