import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { findLayoutFaults } from './layoutFaults';
import { setTextScale } from './textScale';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 640 };

/** Axe is slow and sizes do not change its verdict, so it runs once for each scheme. */
const PHONES = [
  { colorScheme: 'dark', viewport: USUAL, textScale: 1, axe: true },
  { colorScheme: 'light', viewport: SMALL, textScale: 1, axe: true },
  { colorScheme: 'light', viewport: USUAL, textScale: 2, axe: false },
  { colorScheme: 'dark', viewport: SMALL, textScale: 2, axe: false },
] as const;

async function findViolations(page: Page) {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).withTags(WCAG_TAGS);
  // The app has no frames, and the usual mode opens a second page to merge their results.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}

/** Polls, since text that is fading in lacks contrast and a sheet slides in from off screen. */
const SETTLING = {
  timeout: process.env.SCREENSHOTS ? 4_000 : 20_000,
  intervals: [250, 500, 1_000],
};

/** Checks what is on screen against WCAG 2.2 AA, as it is now. */
export function expectAccessible(page: Page) {
  return expect.poll(() => findViolations(page), SETTLING).toEqual([]);
}

const twoFrames = (page: Page) =>
  page.evaluate(
    () => new Promise((end) => requestAnimationFrame(() => requestAnimationFrame(end))),
  );

let screensPictured = 0;

/**
 * Checks what is on screen in dark and light, on a usual and a small phone, and with text at 200%:
 * it meets WCAG 2.2 AA, and nothing is cut off. `route` names the route file that is showing, such
 * as `/startups/[id]`. With SCREENSHOTS set to a folder, it saves a picture of each phone there.
 */
export async function checkScreen(page: Page, route?: string) {
  if (route) {
    const pattern = route === '/+not-found' ? '.*' : route.replace(/\[\w+\]/g, '[^/]+');
    await expect(page).toHaveURL(({ pathname }) => new RegExp(`^${pattern}$`).test(pathname));
  }
  const saved = await page.evaluate(() => localStorage.getItem('appearance'));
  expect(saved, 'The app has to follow the system appearance').toContain('system');

  const viewportBefore = page.viewportSize()!;
  const title = test.info().title.replace(/\W+/g, '-').slice(0, 40);
  const picture = `${title}-${String(++screensPictured).padStart(2, '0')}`;
  for (const [index, { colorScheme, viewport, textScale, axe }] of PHONES.entries()) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await twoFrames(page);
    const phone = `${new URL(page.url()).pathname}: ${colorScheme}, ${viewport.width} wide, text at ${textScale * 100}%`;
    const findFaults = async () => {
      // On every try, since a screen may lower its text's limit once it has measured itself.
      await setTextScale(page, textScale);
      await twoFrames(page);
      const faults = await page.evaluate(findLayoutFaults);
      return axe ? [...faults, ...(await findViolations(page))] : faults;
    };
    await expect
      .configure({ soft: true })
      .poll(findFaults, { ...SETTLING, message: phone })
      .toEqual([]);
    if (process.env.SCREENSHOTS) {
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${picture}.${index}.png` });
    }
  }
  await setTextScale(page, 1);
  await page.setViewportSize(viewportBefore);
}
