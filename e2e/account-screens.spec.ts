import { checkScreen, enterPasscode, expect, PASSCODE, test } from './support';
import { button, field, shown } from './support/controls';
import { mailedPath } from './support/mail';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondeley de la Fuente';
const longAddress = () => `maximiliane.${crypto.randomUUID()}@example.test`;

test('the signed-out screens fit every phone', async ({ openApp, server }) => {
  test.slow();
  const { email } = await server.investor({ email: longAddress() });
  const page = await openApp();
  await button(page, 'Create account').waitFor();
  await checkScreen(page, '/welcome');

  await button(page, 'Create account').click();
  await field(page, 'Email').fill('not an address');
  await button(page, 'Create account').click();
  await page.getByRole('alert').first().waitFor();
  await checkScreen(page, '/sign-up');

  await button(page, 'How your privacy works').click();
  await shown(page, (await server.call('about')).operatorContact).waitFor();
  await checkScreen(page, '/privacy');

  await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await checkScreen(page, '/sign-in');

  await button(page, 'Email me a link').click();
  await button(page, 'Send link').click();
  await field(page, 'Code').waitFor();
  await checkScreen(page, '/email-link');

  await page.goto(await mailedPath(server, email));
  await button(page, 'Continue').waitFor();
  await checkScreen(page, '/link');

  await button(page, 'Continue').click();
  await field(page, 'New password').waitFor();
  await checkScreen(page);

  const { id } = await server.startup({ name: 'Fictional Northern Lighthouse Cooperative' });
  const staff = await server.staff();
  await staff.call('inviteFounder', { params: { id }, body: { email } });
  await page.goto(await mailedPath(server, email));
  await shown(page, 'Use another email address').waitFor();
  await checkScreen(page, '/invitation');
});

test('the lock and Settings fit every phone', async ({ openApp, server }) => {
  test.slow();
  const investor = await server.investor({ email: longAddress(), displayName: LONG_NAME });
  const page = await openApp({ as: investor, url: '/settings', locked: true });
  await shown(page, 'Enter your passcode').waitFor();
  await checkScreen(page);

  await button(page, 'Forgot passcode').click();
  await checkScreen(page);
  await button(page, 'Cancel').click();

  await enterPasscode(page);
  await page.getByRole('switch', { name: 'Product news' }).waitFor();
  await checkScreen(page, '/settings');

  await page.getByRole('button', { name: 'Change passcode' }).click();
  for (const digit of PASSCODE) await button(page, digit).tap();
  await shown(page, 'Choose a new passcode').waitFor();
  await checkScreen(page, '/account/passcode');

  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Close account' }).click();
  await expect(button(page, 'Close my account')).toBeDisabled();
  await checkScreen(page, '/account/close');
});
