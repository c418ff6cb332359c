import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';

const TIME_LIMIT_MS = 120_000;

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** Gives an upright, nearly lossless JPEG for sharp, which cannot decode HEIC itself. */
export async function decodeHeic(file: string, colourProfile?: Buffer): Promise<Buffer> {
  if (isCutShort(await readFile(file))) throw new Error('The HEIC file ends inside a box.');
  const worker = new Worker(new URL('./heic.worker.ts', import.meta.url), { workerData: file });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [{ data, width, height }] = (await once(worker, 'message', { signal })) as [Pixels];
    const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
      .flatten({ background: 'white' })
      .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer();
    return colourProfile ? withProfile(jpeg, colourProfile) : jpeg;
  } finally {
    await worker.terminate();
  }
}

/**
 * The pixels are still in the phone's colour space, usually Display P3. sharp can convert to a
 * profile but not label pixels with one, so the label goes in as the JPEG's APP2 segment.
 */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const label = Buffer.concat([Buffer.from('ICC_PROFILE\0\x01\x01'), profile]);
  const marker = Buffer.from([0xff, 0xe2, 0, 0]);
  marker.writeUInt16BE(label.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), marker, label, jpeg.subarray(2)]);
}

/** libheif paints missing tiles black without complaint, so the boxes' lengths are added up. */
function isCutShort(file: Buffer): boolean {
  let offset = 0;
  while (offset + 16 <= file.length) {
    const short = file.readUInt32BE(offset);
    const length = short === 1 ? Number(file.readBigUInt64BE(offset + 8)) : short;
    if (length === 0) return false;
    if (offset + length > file.length)
      return file.toString('latin1', offset + 4, offset + 8) === 'mdat';
    offset += length;
  }
  return false;
}
