import type { Page } from '@playwright/test';
import { enterPasscode, expect, PASSCODE, passcodeGate, test } from './support';

const HOUR = 3_600_000;

const key = (page: Page, digit: string) => page.getByRole('button', { name: digit, exact: true });

async function tapIn(page: Page, passcode: string) {
  await page.getByLabel('0 of 6 digits entered').waitFor();
  for (const digit of passcode) await key(page, digit).tap();
}

test('Acceptance check 2: Passcode lockout', async ({ openApp, server }) => {
  const page = await openApp({ as: await server.investor(), url: '/settings', locked: true });
  await passcodeGate(page).waitFor();
  await page.clock.pauseAt(Date.now() + HOUR);

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await tapIn(page, '000000');
    await expect(page.getByRole('alert')).toContainText(`${left} left`);
  }
  await tapIn(page, '000000');
  await expect(page.getByText('Try again in 60 s.')).toBeVisible();
  await expect(key(page, '1')).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 2 * HOUR);
  await page.clock.runFor(59_000);
  await expect(page.getByText('Try again in 1 s.')).toBeVisible();
  await page.keyboard.type(PASSCODE);
  await expect(page.getByLabel('0 of 6 digits entered')).toBeVisible();
  await expect(key(page, '1')).toBeDisabled();

  await page.clock.runFor(1_000);
  await page.clock.resume();
  await tapIn(page, PASSCODE);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('nothing shows, takes focus or plays behind the lock', async ({ openApp, server }) => {
  const page = await openApp({ as: await server.investor(), url: '/discover', locked: true });
  const isPlaying = () =>
    page.evaluate(() => [...document.querySelectorAll('video')].some((video) => !video.paused));
  await page.getByText('Open profile').first().waitFor({ state: 'attached' });

  await expect(page.getByText('Open profile').filter({ visible: true })).toHaveCount(0);
  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
  expect(await isPlaying()).toBe(false);

  await enterPasscode(page);
  await expect.poll(isPlaying).toBe(true);
});

test('a changed passcode replaces the old one, and is neither stored nor sent', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.investor(), url: '/settings' });
  const sent: string[] = [];
  page.on('request', (request) =>
    sent.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sent.push(`${payload}`)),
  );

  await page.getByRole('button', { name: 'Change passcode' }).click();
  await tapIn(page, PASSCODE);
  await tapIn(page, '864209');
  await tapIn(page, '864200');
  await expect(page.getByRole('alert')).toContainText("didn't match");
  await tapIn(page, '864209');
  await tapIn(page, '864209');
  await expect(page.getByText('Passcode changed')).toBeVisible();

  await page.reload();
  await tapIn(page, PASSCODE);
  await expect(page.getByRole('alert')).toContainText('Wrong passcode');
  await tapIn(page, '864209');
  await expect(passcodeGate(page)).toHaveCount(0);

  const stored = await page.evaluate(() => ({ ...localStorage }));
  const { hash, salt } = JSON.parse(stored['secure:lock']).passcodeHash;
  expect(JSON.stringify(stored)).not.toMatch(/\b864209\b/);
  expect(sent.length).toBeGreaterThan(0);
  expect(sent.join()).not.toMatch(new RegExp(`\\b864209\\b|${hash}|${salt}`));
});
