import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_LONGEST_SIDE } from '@founder-video/contract';
import sharp, { type Metadata } from 'sharp';
import { PHOTO_FILE } from '../utils/media-files';
import { decodeHeic } from './heic';
import { MediaRefusal } from './media-refusal';
import { placeholderOf } from './poster';

const MAX_MEGAPIXELS = 65;
const NOT_A_PHOTO = "This file isn't a photo we can read. Use a JPEG, PNG, WebP or HEIC file.";
const DAMAGED_PHOTO = 'This photo is cut short or damaged. Save it again and retry.';

// Strangers' files meet these decoders only: SVG, for one, can refer to other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Uhdr', 'Png', 'Webp', 'Heif', 'Nsgif'].map((x) => `VipsForeignLoad${x}`),
});
// Every file is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

export interface ProcessedPhoto {
  width: number;
  height: number;
  placeholder: string;
}

/** Writes an upright sRGB `PHOTO_FILE` without metadata into `folder`, or throws `MediaRefusal`. */
export async function processPhoto(input: string, folder: string): Promise<ProcessedPhoto> {
  const header = await readHeader(input);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new MediaRefusal(
      `This photo has too many pixels. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  const { data, info } = await toJpeg(input, header).catch(() => {
    throw new MediaRefusal(DAMAGED_PHOTO);
  });
  const target = path.join(folder, PHOTO_FILE);
  await mkdir(folder, { recursive: true });
  await Bun.write(target, data);
  return { width: info.width, height: info.height, placeholder: await placeholderOf(target) };
}

async function readHeader(input: string): Promise<Metadata> {
  try {
    return await sharp(input, { limitInputPixels: false }).metadata();
  } catch (cause) {
    const unknownFormat = /unsupported image format/.test(String(cause));
    throw new MediaRefusal(unknownFormat ? NOT_A_PHOTO : DAMAGED_PHOTO);
  }
}

async function toJpeg(input: string, header: Metadata) {
  const readable = header.compression === 'hevc' ? await decodeHeic(input, header.icc) : input;
  // Many phones write JPEGs that raise harmless warnings.
  return sharp(readable, { failOn: 'error', autoOrient: true })
    .resize(PHOTO_LONGEST_SIDE, PHOTO_LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, progressive: true })
    .timeout({ seconds: 120 })
    .toBuffer({ resolveWithObject: true });
}
