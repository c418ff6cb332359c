import { randomUUID } from 'node:crypto';
import { enterPasscode, expect, expectAccessible, test } from './support';
import { button, field } from './support/controls';
import { lastMailTo, mailedPath } from './support/mail';

const bornYearsAgo = (years: number) => `${new Date().getFullYear() - years}-01-01`;

test('Acceptance check 1: Age gate', async ({ openApp, server }) => {
  const email = `${randomUUID()}@example.test`;
  const accounts = () => server.sql(`select country from users where email = '${email}'`);
  const page = await openApp();
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill('correct horse');
  await page.getByLabel('Birth date').fill(bornYearsAgo(17));
  await button(page, 'Country: Choose a country').click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('germ');
  await expectAccessible(page);
  await button(page, 'Germany').click();
  await button(page, 'Create account').click();

  await expect(page.getByRole('alert')).toHaveText('You must be 18 or older.');
  await expectAccessible(page);
  expect(await accounts()).toEqual([]);

  await page.getByLabel('Birth date').fill(bornYearsAgo(18));
  await button(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Choose a passcode' })).toBeVisible();
  await enterPasscode(page);
  await expect(page).toHaveURL('/discover');
  expect(await accounts()).toEqual([{ country: 'DE' }]);
});

test('a failed sign-in says why, keeps what was typed and can be retried', async ({
  openApp,
  server,
}) => {
  const { email, password } = await server.investor();
  const page = await openApp({ url: '/sign-in', appearance: 'light' });
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);

  await server.addFault({ fault: 503, match: 'POST /api/auth/sign-in', times: 1 });
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Something went wrong');

  await button(page, 'Sign in').click();
  await enterPasscode(page);
  await expect(page).toHaveURL('/discover');
});

test('an emailed link survives a scanner, works once and lets a new password be set', async ({
  openApp,
  server,
}) => {
  const { email } = await server.investor();
  const page = await openApp({ url: '/sign-in' });
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a link').click();
  await button(page, 'Send link').click();
  const link = await mailedPath(server, email);

  // The first visit is the mail scanner's: it runs the page and presses nothing.
  await page.goto(link);
  await button(page, 'Continue').waitFor();
  await page.reload();
  await button(page, 'Continue').click();
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save password').click();
  await enterPasscode(page);
  await expect(page).toHaveURL('/discover');
  const { user } = await server.call('signIn', {
    body: { email, password: 'a brand new password' },
  });
  expect(user.email).toBe(email);

  await page.goto(link);
  await enterPasscode(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('This link has expired or was already used.')).toBeVisible();
});

test('the code from the email signs in, and leads on to the link that was opened', async ({
  openApp,
  server,
}) => {
  const { email } = await server.investor();
  const page = await openApp({ url: '/settings' });
  await button(page, 'Sign in').click();
  await button(page, 'Email me a link').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send link').click();
  const [code] = (await lastMailTo(server, email)).match(/\b\d{4} ?\d{4}\b/);

  await field(page, 'Code').fill(code.replace(/\d/, (digit) => String((Number(digit) + 1) % 10)));
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('This code is wrong or has expired.');

  await field(page, 'Code').fill(` ${code} `);
  await button(page, 'Continue').click();
  await button(page, 'Not now').click();
  await enterPasscode(page);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
