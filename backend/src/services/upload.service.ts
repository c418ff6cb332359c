import { partCountOf, UPLOAD_PART_BYTES, type MediaType } from '@founder-video/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { media, type MediaRow } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { partKey } from '../utils/media-files';
import { found, Refusal } from '../utils/refusal';
import { deleteMedia } from './media-sweep.service';
import { fromStore } from './media.service';
import { APPLICANT, claimableBy, type UploaderId } from './upload-claim.service';
import { checkQuota } from './upload-quota.service';

/** How long an upload is kept after its last activity. Applicants share one quota, so get less. */
const KEPT_HOURS = {
  member: { unfinished: 7 * 24, complete: 7 * 24 },
  applicant: { unfinished: 2, complete: 48 },
};

function keptUntil(ctx: Context, uploaderId: UploaderId, stage: 'unfinished' | 'complete'): Date {
  const hours = KEPT_HOURS[uploaderId === APPLICANT ? 'applicant' : 'member'][stage];
  return new Date(ctx.now().getTime() + hours * 3_600_000);
}

export const createUpload = (
  ctx: Context,
  uploaderId: UploaderId,
  { type, size }: { type: MediaType; size: number },
): Promise<MediaRow> =>
  inTransaction(ctx, async (ctx) => {
    await checkQuota(ctx, uploaderId, size);
    const claimableUntil = keptUntil(ctx, uploaderId, 'unfinished');
    const [upload] = await ctx.db
      .insert(media)
      .values({ uploaderId, type, size, claimableUntil })
      .returning();
    return upload!;
  });

export async function getUpload(
  ctx: Context,
  uploaderId: UploaderId,
  id: string,
): Promise<MediaRow> {
  // A pitch's id becomes public, so it proves nothing once the application has been sent.
  const attachedByThem =
    uploaderId === APPLICANT
      ? undefined
      : and(eq(media.uploaderId, uploaderId), sql`${media.claimableUntil} is null`);
  const [upload] = await ctx.db
    .select()
    .from(media)
    .where(and(eq(media.id, id), or(claimableBy(ctx, uploaderId), attachedByThem)));
  return found(upload, 'upload');
}

const alreadyComplete = () => new Refusal('conflict', 'This upload is already complete.');

export async function storePart(
  ctx: Context,
  uploaderId: UploaderId,
  { id, n }: { id: string; n: number },
  file: { path: string; size: number } | undefined,
): Promise<void> {
  const { state, size } = await getUpload(ctx, uploaderId, id);
  if (state !== 'uploading') throw alreadyComplete();
  if (n >= partCountOf(size)) {
    throw new Refusal('invalid', `This upload's parts are numbered 0 to ${partCountOf(size) - 1}.`);
  }
  const expected = Math.min(UPLOAD_PART_BYTES, size - n * UPLOAD_PART_BYTES);
  if (file?.size !== expected) {
    throw new Refusal(
      'invalid',
      `Part ${n} must be a file of ${expected} bytes, in the field "part".`,
    );
  }

  // Stored before it is recorded, so that a part which is listed is never missing.
  await fromStore(ctx, ctx.mediaStore.put(partKey(id, n), file.path));
  const recorded = await ctx.db
    .update(media)
    .set({
      receivedParts: sql`array_append(array_remove(${media.receivedParts}, ${n}::int), ${n}::int)`,
      claimableUntil: keptUntil(ctx, uploaderId, 'unfinished'),
    })
    .where(and(eq(media.id, id), eq(media.state, 'uploading')))
    .returning({ id: media.id });
  if (recorded.length === 0) {
    // It was completed or discarded meanwhile, and its parts may have been cleared already.
    await enqueue(ctx, 'remove-media-files', { mediaId: id });
    throw alreadyComplete();
  }
}

export const completeUpload = (
  ctx: Context,
  uploaderId: UploaderId,
  id: string,
): Promise<MediaRow> =>
  inTransaction(ctx, async (ctx) => {
    const upload = await getUpload(ctx, uploaderId, id);
    if (upload.state !== 'uploading') return upload;
    const [received, needed] = [upload.receivedParts.length, partCountOf(upload.size)];
    if (received < needed) {
      throw new Refusal(
        'conflict',
        `Only ${received} of this upload's ${needed} parts have arrived.`,
      );
    }
    const [started] = await ctx.db
      .update(media)
      .set({
        state: 'processing',
        completedAt: ctx.now(),
        claimableUntil: keptUntil(ctx, uploaderId, 'complete'),
      })
      .where(and(eq(media.id, id), eq(media.state, 'uploading')))
      .returning();
    if (!started) return getUpload(ctx, uploaderId, id);
    await enqueue(ctx, `process-${upload.type}`, { mediaId: id });
    return started;
  });

export async function discardUpload(ctx: Context, uploaderId: string, id: string): Promise<void> {
  const deleted = await deleteMedia(ctx, and(eq(media.id, id), claimableBy(ctx, uploaderId))!);
  found(deleted > 0, 'upload');
}
