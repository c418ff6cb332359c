import { LIMITS, runUpload, UPLOAD_PART_BYTES } from '@founder-video/contract';
import { afterEach, beforeAll, describe, expect, mock, spyOn, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { media, profileDrafts, reports, updates } from '../src/db/schema';
import { sweepMedia } from '../src/services/media-sweep.service';
import { APPLICANT, claimUploads } from '../src/services/upload-claim.service';
import { insertMedia } from './stand-in/factories';
import { ffmpeg, scratchFolder } from './support/media-files';
import { useServer } from './support/server';
import { partForm, smallPhoto, transportFor, upload } from './support/uploads';

const HOUR = 3_600_000;
const server = useServer();
const scratch = scratchFolder();
let video;
beforeAll(async () => {
  video = Bun.file(await ffmpeg('-f lavfi -i testsrc2=s=90x160:d=0.5', scratch('video.mp4')));
});
afterEach(() => mock.restore());

const newFounder = async () => server.founderOf(await server.startup());
const start = (person, size, type = 'photo') =>
  person.call('createUpload', { body: { type, size } });
const send = (person, id, n, bytes) =>
  person.attempt('sendUploadPart', { params: { id, n }, form: partForm(bytes) });
const exists = async ({ id }) => (await server.ctx.db.$count(media, eq(media.id, id))) > 0;

async function storedFiles({ id }) {
  await server.settleJobs();
  return [...new Bun.Glob(`media/${id}/*`).scanSync(server.ctx.config.dataDir)]
    .map((file) => file.split('/')[2])
    .sort();
}

describe('uploading', () => {
  test('parts may come in any order and twice, and the original is not kept', async () => {
    const founder = await newFounder();
    const bytes = Buffer.concat([await (await smallPhoto()).bytes()], UPLOAD_PART_BYTES + 10);
    const { id, partSize } = await start(founder, bytes.length);
    const params = { id };

    await Promise.all([1, 1].map((n) => send(founder, id, n, bytes.subarray(partSize))));
    expect((await founder.call('getUpload', { params })).receivedParts).toEqual([1]);
    expect((await founder.attempt('completeUpload', { params })).body.message).toMatch(
      /1 of .* 2 parts/,
    );

    await send(founder, id, 0, bytes.subarray(0, partSize));
    await Promise.all([1, 2].map(() => founder.call('completeUpload', { params })));
    expect(await storedFiles({ id })).toEqual(['photo.jpg']);
    expect(await founder.call('getUpload', { params })).toMatchObject({
      state: 'ready',
      receivedParts: [0, 1],
      media: { type: 'photo', width: 60, height: 40 },
    });
    expect((await send(founder, id, 1, bytes.subarray(partSize))).status).toBe(409);
  });

  test('a wrong size, part or form is refused with the reason, and leaves nothing behind', async () => {
    const founder = await newFounder();
    const tooLarge = await founder.attempt('createUpload', {
      body: { type: 'video', size: LIMITS.mediaBytes + 1 },
    });
    expect(tooLarge.body.message).toMatch(/too large.*100 MB/);

    const { id } = await start(founder, 10);
    expect((await send(founder, id, 0, 'short')).body.message).toMatch(/10 bytes/);
    expect((await send(founder, id, 1, '0123456789')).body.message).toMatch(/0 to 0/);
    expect((await send(founder, id, 'x', '0123456789')).status).toBe(400);
    expect((await send(founder, id, 0, Buffer.alloc(UPLOAD_PART_BYTES + 99))).status).toBe(413);
    expect(
      (await founder.attempt('sendUploadPart', { params: { id, n: 0 }, body: {} })).status,
    ).toBe(400);
    expect(await storedFiles({ id })).toEqual([]);
    while (readdirSync(join(server.ctx.config.dataDir, 'scratch')).length > 0) await Bun.sleep(10);
  });

  test('a file is judged by its bytes, and a refused one is not kept', async () => {
    const founder = await newFounder();
    await expect(upload(founder, await smallPhoto(), 'video')).rejects.toThrow(/isn't a video/);
    const [failed] = await server.ctx.db
      .select()
      .from(media)
      .where(eq(media.uploaderId, founder.id));
    expect(await storedFiles(failed)).toEqual([]);
  });

  test('while the store is down, a part gets a 503 and processing is tried again', async () => {
    const founder = await newFounder();
    const photo = await smallPhoto();
    const { id } = await start(founder, photo.size);
    spyOn(server.ctx.log, 'error').mockImplementation(() => {});
    const put = spyOn(server.ctx.mediaStore, 'put').mockRejectedValueOnce(new Error('down'));
    expect((await send(founder, id, 0, photo)).status).toBe(503);
    expect((await send(founder, id, 0, photo)).status).toBe(204);

    put.mockRejectedValueOnce(new Error('down'));
    let { state } = await founder.call('completeUpload', { params: { id } });
    while (state === 'processing') {
      await Bun.sleep(100);
      ({ state } = await founder.call('getUpload', { params: { id } }));
    }
    expect(state).toBe('ready');
    expect(put).toHaveBeenCalledTimes(4);
  });

  test("one person's unfinished uploads are capped, also when they start together", async () => {
    const founder = await newFounder();
    const body = { type: 'video', size: LIMITS.mediaBytes };
    const answers = await Promise.all(
      Array.from({ length: 53 }, () => founder.attempt('createUpload', { body })),
    );
    const refused = answers.filter(({ status }) => status !== 201);
    expect(refused.map(({ body }) => body.message)).toEqual(
      Array(2).fill(expect.stringContaining('5 GB')),
    );

    const { id } = answers.find(({ status }) => status === 201).body;
    await founder.call('discardUpload', { params: { id } });
    await founder.call('createUpload', { body });
  });
});

describe('who may use an upload', () => {
  test('only its uploader, not even a co-founder or an applicant', async () => {
    const startup = await server.startup();
    const [founder, cofounder] = [await server.founderOf(startup), await server.founderOf(startup)];
    const { id } = await upload(founder, await smallPhoto(), 'photo');
    for (const name of ['getUpload', 'completeUpload', 'discardUpload']) {
      expect((await cofounder.attempt(name, { params: { id } })).status).toBe(404);
    }
    expect((await send(cofounder, id, 0, 'x')).status).toBe(404);
    expect((await server.visitor.attempt('getApplicationUpload', { params: { id } })).status).toBe(
      404,
    );
    for (const stranger of [cofounder.id, APPLICANT]) {
      await expect(claimUploads(server.ctx, stranger, [id])).rejects.toThrow(/no longer available/);
    }
  });

  test('once, when it is ready and of the right type', async () => {
    const founder = await newFounder();
    const claim = (ids, options?) => claimUploads(server.ctx, founder.id, ids, options);
    const { id } = await upload(founder, await smallPhoto(), 'photo');
    await expect(claim([id, (await start(founder, 10)).id])).rejects.toThrow(/not finished/);
    await expect(claim([id], { type: 'video' })).rejects.toThrow('Choose a video.');
    await expect(claim([id, id])).rejects.toThrow(/twice/);
    expect(await claim([id])).toHaveLength(1);
    await expect(claim([id])).rejects.toThrow(/no longer available/);
    expect((await founder.attempt('discardUpload', { params: { id } })).status).toBe(404);
  });

  test("an applicant's id proves ownership until the application is sent", async () => {
    const pitch = await upload(server.visitor, video);
    expect(await storedFiles(pitch)).toEqual(['360.mp4', '720.mp4', 'poster.webp']);
    await claimUploads(server.ctx, APPLICANT, [pitch.id], { type: 'video' });
    expect((await server.visitor.attempt('getApplicationUpload', { params: pitch })).status).toBe(
      404,
    );
  });

  test('applicants share one cap, which frees itself', async () => {
    const create = () =>
      server.visitor.attempt('createApplicationUpload', { body: { size: LIMITS.mediaBytes } });
    for (let count = 0; count < 51; count++) expect((await create()).status).toBe(201);
    spyOn(server.ctx.log, 'error').mockImplementation(() => {});
    expect((await create()).status).toBe(503);
    server.advanceClock(3 * HOUR);
    expect((await create()).status).toBe(201);
  });
});

describe('the sweep', () => {
  test('removes abandoned uploads with their files, and keeps those in use', async () => {
    const founder = await newFounder();
    const [abandoned, resumed] = [await start(founder, 1), await start(founder, 1)];
    await send(founder, abandoned.id, 0, 'x');
    server.advanceClock(6 * 24 * HOUR);
    await send(founder, resumed.id, 0, 'x');
    server.advanceClock(2 * 24 * HOUR);
    await sweepMedia(server.ctx);
    expect([await exists(abandoned), await storedFiles(abandoned)]).toEqual([false, []]);
    expect([await exists(resumed), await storedFiles(resumed)]).toEqual([true, ['part-0']]);
  });

  test('does not cost a returning founder their draft: the file is sent afresh', async () => {
    const founder = await newFounder();
    const photo = await smallPhoto();
    const { id } = await start(founder, photo.size);
    server.advanceClock(8 * 24 * HOUR);
    await sweepMedia(server.ctx);

    const onCreated = mock();
    const transport = transportFor(founder, photo, 'photo');
    const ready = await runUpload({ id, size: photo.size, transport, onCreated });
    expect(ready.id).not.toBe(id);
    expect(onCreated.mock.calls).toEqual([[ready.id]]);
  });

  test('removes media that nothing refers to, but not what an open report shows', async () => {
    const { ctx } = server;
    const [live, draft] = [
      await server.startup(),
      await server.startup({ status: 'applied', pitchMediaId: null }),
    ];
    const inUpdate = async (removed) => {
      const [update] = await ctx.db
        .insert(updates)
        .values({ startupId: live.id, text: 'News', removed })
        .returning();
      return insertMedia(ctx, { updateId: update.id });
    };
    const [shown, removed, reported] = [
      await inUpdate(false),
      await inUpdate(true),
      await inUpdate(true),
    ];
    await ctx.db.insert(reports).values({
      reporterId: (await server.investor()).id,
      targetType: 'update',
      targetId: reported.updateId,
      reason: 'spam',
      snapshot: {
        author: 'Founder',
        startupName: live.name,
        text: 'News',
        mediaIds: [reported.id],
      },
    });
    const replaced = await insertMedia(ctx);
    const [{ pitchMediaId }] = await ctx.db
      .select()
      .from(profileDrafts)
      .where(eq(profileDrafts.startupId, draft.id));

    server.advanceClock(HOUR);
    await sweepMedia(ctx);
    const items = [
      { id: live.pitchMediaId },
      { id: pitchMediaId },
      shown,
      reported,
      removed,
      replaced,
    ];
    expect(await Promise.all(items.map(exists))).toEqual([true, true, true, true, false, false]);
  });

  test('ends an upload whose job was lost, with a message', async () => {
    const founder = await newFounder();
    const { id } = await start(founder, 1);
    await server.ctx.db
      .update(media)
      .set({ state: 'processing', completedAt: server.ctx.now() })
      .where(eq(media.id, id));
    server.advanceClock(7 * HOUR);
    await sweepMedia(server.ctx);
    expect(await founder.call('getUpload', { params: { id } })).toMatchObject({
      state: 'failed',
      error: expect.stringContaining('upload it again'),
    });
  });
});
