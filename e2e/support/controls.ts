import { expect, type Locator, type Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

// The screens beneath the open one stay in the page, so these two look only at what is visible.
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

/** Presses a button that closes the open sheet, and waits until the sheet has gone. */
export async function closeSheet(page: Page, name = 'Close sheet') {
  await button(page, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Holds back the matching requests until the returned function is called. */
export async function holdBack(page: Page, pattern: string | RegExp) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}
