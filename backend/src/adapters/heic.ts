import { once } from 'node:events';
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
