import { expect, type Page } from '@playwright/test';

export const currentCard = (page: Page) => page.getByTestId('current-page');

export const playingCount = (page: Page) =>
  page
    .locator('video')
    .evaluateAll((all: HTMLVideoElement[]) => all.filter((player) => !player.paused).length);

/** This card is on screen, exactly, and its video alone is moving. */
export async function expectWatching(page: Page, name: string) {
  const card = currentCard(page);
  await expect(card.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect.poll(async () => (await card.boundingBox())?.y).toBe(0);
  const isMoving = (player: HTMLVideoElement) => !player.paused && player.currentTime > 0;
  await expect.poll(() => card.locator('video').evaluate(isMoving)).toBe(true);
  expect(await playingCount(page)).toBe(1);
}
