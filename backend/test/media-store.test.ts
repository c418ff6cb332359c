import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, setDefaultTimeout, test } from 'bun:test';
import { createMediaStore } from '../src/adapters/media-store';
import { startStandIn } from './stand-in/stand-in';
import { callerFor } from './support/caller';
import { ffmpeg, scratchFolder } from './support/media-files';
import { startSeaweedFs, weedProgram } from './support/seaweedfs';
import { upload } from './support/uploads';

setDefaultTimeout(120_000);
const scratch = scratchFolder();

for (const kind of ['disk', 'S3']) {
  describe.skipIf(kind === 'S3' && !weedProgram)(`the ${kind} store`, () => {
    let store;
    let seaweed;
    beforeAll(async () => {
      if (kind === 'S3') seaweed = await startSeaweedFs();
      store = createMediaStore({ directory: scratch(), s3: seaweed?.s3 });
    });
    afterAll(() => seaweed?.stop());

    async function put(key, bytes) {
      const file = scratch();
      await Bun.write(file, bytes);
      await store.put(key, file);
    }

    test('gives back a large file, whole or by range', async () => {
      const key = `${randomUUID()}/720.mp4`;
      const bytes = randomBytes(11_000_000);
      await put(key, bytes);
      expect(await store.size(key)).toBe(bytes.length);
      expect((await buffer(store.read(key))).equals(bytes)).toBe(true);
      for (const [start, end] of [
        [0, 0],
        [0, 99],
        [5_242_000, 5_243_000],
        [10_999_990, 10_999_999],
      ]) {
        expect(await buffer(store.read(key, { start, end }))).toEqual(
          bytes.subarray(start, end + 1),
        );
      }
    });

    test('replaces a file that is put again', async () => {
      const key = `${randomUUID()}/part-0`;
      await put(key, 'the first try');
      await put(key, 'again');
      expect(String(await buffer(store.read(key)))).toBe('again');
    });

    test('removes one file, or all of one item and no other', async () => {
      const [gone, kept] = [randomUUID(), randomUUID()];
      const keys = [`${gone}/a`, `${gone}/b`, `${kept}/a`, `${kept}/b`];
      for (const key of keys) await put(key, 'x');
      await store.removeAll(gone);
      await store.removeAll(gone);
      await store.remove(`${kept}/b`);
      await store.remove(`${kept}/b`);
      expect(await Promise.all(keys.map((key) => store.size(key)))).toEqual([
        undefined,
        undefined,
        1,
        undefined,
      ]);
      await expect(buffer(store.read(`${gone}/a`))).rejects.toThrow();
    });

    if (kind === 'S3') {
      test('a server on it takes an upload, processes it and serves ranges of it', async () => {
        const { s3 } = seaweed;
        const env = {
          S3_ENDPOINT: s3.endpoint,
          S3_BUCKET: s3.bucket,
          S3_ACCESS_KEY_ID: s3.accessKeyId,
          S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
        };
        const server = await startStandIn({ env });
        try {
          const video = await ffmpeg('-f lavfi -i testsrc2=s=90x160:d=0.5', scratch('video.mp4'));
          const { id, url } = await upload(callerFor(server.url), Bun.file(video));
          const response = await fetch(server.url + url, { headers: { range: 'bytes=4-7' } });
          expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
          await server.settleJobs();
          expect(await store.size(`${id}/720.mp4`)).toBeGreaterThan(0);
          expect(await store.size(`${id}/part-0`)).toBeUndefined();
        } finally {
          await server.stop();
        }
      });

      test('an outage is an error, not a missing file', async () => {
        await seaweed.stop();
        await expect(store.size(`${randomUUID()}/a`)).rejects.toThrow();
        await expect(put(`${randomUUID()}/a`, 'x')).rejects.toThrow();
      });
    }
  });
}
