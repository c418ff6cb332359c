import { readFileSync } from 'node:fs';
import path from 'node:path';

function readSamples(folder) {
  const [, ...rows] = readFileSync(path.join(folder, 'SOURCES.tsv'), 'utf8').trim().split('\n');
  return rows.map((row) => {
    const [name, , , , , shape, duration] = row.split('\t');
    const [width, height] = shape.split('x').map(Number);
    const type = duration === '-' ? 'photo' : 'video';
    return {
      name,
      file: path.join(folder, name),
      type,
      width,
      height,
      durationSec: Number(duration),
    };
  });
}

/**
 * Files from real phones, which are not ours to commit. `SAMPLE_MEDIA_DIR` names their folder, whose
 * SOURCES.tsv has each one's name, upright `WxH` and seconds (`-` for a photo) in columns 1, 6 and 7.
 */
export const sampleMedia = process.env.SAMPLE_MEDIA_DIR
  ? readSamples(process.env.SAMPLE_MEDIA_DIR)
  : [];
