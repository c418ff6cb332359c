import { expect, type Page } from '@playwright/test';
import { PASSCODE } from '../../mobile/test/support/savedSignIn';

export { PASSCODE };

export const passcodeGate = (page: Page) => page.getByTestId('passcode-gate');

/** Unlocks the app, or chooses the passcode after a sign-in. */
export async function enterPasscode(page: Page) {
  const gate = passcodeGate(page);
  await gate.waitFor();
  // The keypad listens for keys from just after it is drawn.
  await expect(async () => {
    await page.keyboard.press('Backspace');
    await page.keyboard.press(PASSCODE.charAt(0));
    await gate.getByLabel('1 of 6 digits entered').waitFor({ timeout: 2_000 });
  }).toPass();
  const isSetUp = await gate.getByText('Choose a passcode').isVisible();
  await page.keyboard.type(PASSCODE.slice(1));
  if (isSetUp) {
    await gate.getByText('Enter it again').waitFor();
    await gate.getByLabel('0 of 6 digits entered').waitFor();
    await page.keyboard.type(PASSCODE);
  }
  await gate.waitFor({ state: 'detached' });
}
