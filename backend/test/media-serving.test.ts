import { pacedAddress } from '@founder-video/contract';
import { beforeAll, expect, spyOn, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import { randomBytes, randomUUID } from 'node:crypto';
import { media, startups, updates } from '../src/db/schema';
import { claimUploads } from '../src/services/upload-claim.service';
import { BURST_BYTES, PACED_BYTES_PER_SEC } from '../src/utils/pace';
import { mediaItemView, pitchView, signedPitchView } from '../src/views/media.view';
import { insertMedia } from './stand-in/factories';
import { scratchFolder } from './support/media-files';
import { useServer } from './support/server';
import { eventually } from './support/sockets';
import { smallPhoto, upload } from './support/uploads';

const server = useServer();
const scratch = scratchFolder();
const VIDEO = randomBytes(300_000);
beforeAll(() => Bun.write(scratch('video'), VIDEO));

const get = (address, headers = {}) => fetch(server.url + address, { headers });
const statusOf = async (address) => (await fetch(server.url + address, { method: 'HEAD' })).status;

async function startupWithPitch(status = 'live') {
  const pitch = await insertMedia(server.ctx);
  await server.ctx.mediaStore.put(`${pitch.id}/720.mp4`, scratch('video'));
  const startup = await server.startup({ status, pitchMediaId: pitch.id });
  return { startup, pitch, address: pitchView(pitch).pitchVideoUrl };
}

const setStatus = ({ id }, status) =>
  server.ctx.db.update(startups).set({ status }).where(eq(startups.id, id));

test('a live pitch needs no header, and may be kept by the phone but not by a shared cache', async () => {
  const { address } = await startupWithPitch();
  const response = await get(address);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'video/mp4',
    'content-length': '300000',
    'accept-ranges': 'bytes',
    'cache-control': 'private, max-age=31536000, immutable',
  });
  expect(Buffer.from(await response.bytes()).equals(VIDEO)).toBe(true);
  expect((await get(address, { 'if-none-match': response.headers.get('etag') })).status).toBe(304);
});

test('a paced video arrives whole, and never sooner than its pace allows', async () => {
  const { pitch, address } = await startupWithPitch();
  const long = randomBytes(BURST_BYTES + PACED_BYTES_PER_SEC);
  await Bun.write(scratch('long'), long);
  await server.ctx.mediaStore.put(`${pitch.id}/720.mp4`, scratch('long'));

  const startedAt = performance.now();
  const response = await get(pacedAddress(address), { range: 'bytes=100-' });
  expect(Buffer.from(await response.bytes()).equals(long.subarray(100))).toBe(true);
  // A slow machine can only lengthen this.
  expect(performance.now() - startedAt).toBeGreaterThan(300);
});

test.each([
  ['before a plain video starts', String, true],
  ['before a paced video starts', pacedAddress, true],
  ['during a plain video', String, false],
  ['during a paced video', pacedAddress, false],
])('hanging up %s leaves no file open and logs no error', async (_, addressOf, isEarly) => {
  const { pitch, address } = await startupWithPitch();
  const { mediaStore, log } = server.ctx;
  await Bun.write(scratch('long'), Buffer.alloc(30_000_000));
  await mediaStore.put(`${pitch.id}/720.mp4`, scratch('long'));
  const player = new AbortController();
  const { size } = mediaStore;
  using errors = spyOn(log, 'error');
  using reads = spyOn(mediaStore, 'read');
  using sizes = spyOn(mediaStore, 'size').mockImplementation(async (key) => {
    if (isEarly) player.abort();
    await Bun.sleep(100);
    return size(key);
  });

  await fetch(server.url + addressOf(address), { signal: player.signal }).catch(() => {});
  player.abort();
  await sizes.mock.results[0].value;
  await Bun.sleep(100);

  await eventually(
    () => expect(reads.mock.results.every(({ value }) => value.closed)).toBe(true),
    5,
  );
  expect(errors).not.toHaveBeenCalled();
});

test('ranges are answered', async () => {
  const { address } = await startupWithPitch();
  for (const [range, start, end] of [
    ['0-1', 0, 1],
    ['1000-', 1000, 299_999],
    ['-10', 299_990, 299_999],
    ['299000-400000', 299_000, 299_999],
  ]) {
    const response = await get(address, { range: `bytes=${range}` });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/300000`);
    expect(Buffer.from(await response.bytes()).equals(VIDEO.subarray(start, end + 1))).toBe(true);
  }
  expect((await get(address, { range: 'bytes=300000-' })).status).toBe(416);
  expect((await get(address, { range: 'nonsense' })).status).toBe(200);
});

test('a pitch stops answering while its startup is suspended', async () => {
  const { startup, address } = await startupWithPitch();
  await setStatus(startup, 'suspended');
  expect(await statusOf(address)).toBe(404);
  await setStatus(startup, 'live');
  expect(await statusOf(address)).toBe(200);
});

test('a draft answers only to its own signature, and only for a while', async () => {
  const [draft, other] = [await startupWithPitch('in_review'), await startupWithPitch('in_review')];
  const signed = signedPitchView(server.ctx, draft.pitch).pitchVideoUrl;
  expect(await statusOf(draft.address)).toBe(404);
  expect(await statusOf(signed)).toBe(200);
  expect(await statusOf(signed.replace(draft.pitch.id, other.pitch.id))).toBe(404);
  expect(await statusOf(signed.replace('signature=1', 'signature=2'))).toBe(404);
  server.advanceClock(61 * 60_000);
  expect(await statusOf(signed)).toBe(404);
});

test("an update's photo is public from publishing until removal, by every address", async () => {
  const { db } = server.ctx;
  const startup = await server.startup();
  const founder = await server.founderOf(startup);
  const photo = await upload(founder, await smallPhoto(), 'photo');
  const addresses = [mediaItemView(photo).url, photo.url];
  const statuses = () => Promise.all(addresses.map(statusOf));
  expect(await statuses()).toEqual([404, 200]);

  const [update] = await db
    .insert(updates)
    .values({ startupId: startup.id, text: 'News' })
    .returning();
  await claimUploads(server.ctx, founder.id, [photo.id], { updateId: update.id });
  expect(await statuses()).toEqual([200, 200]);
  await setStatus(startup, 'suspended');
  expect(await statuses()).toEqual([404, 404]);
  await setStatus(startup, 'live');
  await db.update(updates).set({ removed: true }).where(eq(updates.id, update.id));
  expect(await statuses()).toEqual([404, 404]);
  expect(await db.$count(media, eq(media.id, photo.id))).toBe(1);
});

test('nothing but the processed files is served', async () => {
  const { pitch } = await startupWithPitch();
  await server.ctx.mediaStore.put(`${pitch.id}/part-0`, scratch('video'));
  for (const address of [
    `${pitch.id}/part-0`,
    `${pitch.id}/..%2F..%2Fsecret`,
    `${pitch.id}/360.mp4`,
    pitch.id,
    `${randomUUID()}/720.mp4`,
    'no-id/720.mp4',
  ]) {
    expect(await statusOf(`/media/${address}`)).toBe(404);
  }
});
