import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** The poster shares a slow link with the first frames: 16 kB is 80 ms at 1.6 Mbit/s. */
const POSTER_BUDGET_BYTES = 16_000;
const POSTER_STEPS = [
  { side: 720, quality: 70 },
  { side: 540, quality: 55 },
  { side: 360, quality: 45 },
  { side: 270, quality: 30 },
];

/** Makes a poster from the best of the stills in a folder; false when there are none. */
export async function writePoster(stillsFolder: string, target: string): Promise<boolean> {
  const names = (await readdir(stillsFolder)).sort();
  const still = await firstLit(names.map((name) => path.join(stillsFolder, name)));
  if (!still) return false;
  for (const { side, quality } of POSTER_STEPS) {
    const poster = await sharp(still)
      .resize(side, side, { fit: 'outside', withoutEnlargement: true })
      .webp({ quality })
      .toBuffer();
    await writeFile(target, poster);
    if (poster.length <= POSTER_BUDGET_BYTES) break;
  }
  return true;
}

/** The earliest still that is past any fade-in, so that playback starts from what was shown. */
async function firstLit(stills: string[]): Promise<string | undefined> {
  const contrasts = await Promise.all(stills.map(contrastOf));
  const enough = Math.max(...contrasts) * 0.6;
  return stills[contrasts.findIndex((contrast) => contrast >= enough)];
}

async function contrastOf(still: string): Promise<number> {
  const thumbnail = await sharp(still).resize(64).toBuffer();
  const { channels } = await sharp(thumbnail).stats();
  // A little weight on brightness lets a plain colour win over plain black.
  return Math.max(...channels.map(({ stdev, mean }) => stdev + mean / 10));
}

/** A data URI of about 150 characters, small enough to travel with every list item. */
export async function placeholderOf(image: string): Promise<string> {
  const tiny = await sharp(image)
    .resize(16, 16, { fit: 'inside' })
    .webp({ quality: 40 })
    .toBuffer();
  return `data:image/webp;base64,${tiny.toString('base64')}`;
}
