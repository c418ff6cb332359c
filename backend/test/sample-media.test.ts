import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, setDefaultTimeout, test } from 'bun:test';
import sharp from 'sharp';
import { processPhoto } from '../src/adapters/photo';
import { transcodeVideo } from '../src/adapters/transcoder';
import {
  boxesOf,
  personalTagsOf,
  photoMetadataOf,
  probe,
  scratchFolder,
} from './support/media-files';
import { sampleMedia } from './support/sample-media';

setDefaultTimeout(180_000);
const scratch = scratchFolder();
const DEVICE_NAMES = /iPhone|com\.apple|com\.android|Nokia|Pixel 8|ISO6709/;

describe.skipIf(sampleMedia.length === 0)('files from real phones (SAMPLE_MEDIA_DIR)', () => {
  const expectShape = (output, sample) =>
    expect(output.width / output.height / (sample.width / sample.height)).toBeCloseTo(1, 1.7);

  for (const sample of sampleMedia.filter(({ type }) => type === 'photo')) {
    test(sample.name, async () => {
      const folder = scratch();
      await processPhoto(sample.file, folder);
      const file = path.join(folder, 'photo.jpg');
      expectShape(await sharp(file).metadata(), sample);
      expect(await photoMetadataOf(file)).toEqual([]);
      expect(readFileSync(file, 'latin1')).not.toMatch(DEVICE_NAMES);

      const cut = scratch();
      await Bun.write(cut, readFileSync(sample.file).subarray(0, Bun.file(sample.file).size / 2));
      await expect(processPhoto(cut, folder)).rejects.toThrow(/cut short/);
    });
  }

  for (const sample of sampleMedia.filter(({ type }) => type === 'video')) {
    test(sample.name, async () => {
      const folder = scratch();
      const { durationSec } = await transcodeVideo(sample.file, folder);
      expect(Math.abs(durationSec - sample.durationSec)).toBeLessThan(0.1);
      for (const [name, kbitPerSec] of [
        ['720.mp4', 2000],
        ['360.mp4', 500],
      ]) {
        const file = path.join(folder, name);
        const report = await probe(file);
        expectShape(report.video, sample);
        expect(report.video).toMatchObject({
          codec_name: 'h264',
          pix_fmt: 'yuv420p',
          color_transfer: 'bt709',
        });
        expect(report.video.side_data_list).toBeUndefined();
        expect(report.streams.length).toBeLessThanOrEqual(2);
        expect(report.format.bit_rate / 1000).toBeLessThanOrEqual(kbitPerSec);
        expect(Object.keys(boxesOf(file))[1]).toBe('moov');
        expect(personalTagsOf(report)).toEqual([]);
        expect(readFileSync(file, 'latin1')).not.toMatch(DEVICE_NAMES);
      }
      const { channels } = await sharp(path.join(folder, 'poster.webp')).stats();
      expect(channels[1].mean).toBeGreaterThan(40);
    });
  }
});
