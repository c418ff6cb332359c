import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Makes a file with ffmpeg from space-separated arguments, and gives back its path. */
export function makeMedia(args: string, path: string) {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args.split(/\s+/), path]);
  return path;
}

/** Presses a button that opens the file dialog, and chooses files in it. */
export async function chooseFiles(page: Page, button: string, files) {
  const dialog = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await dialog).setFiles(files);
}
