import type { MediaType } from '@founder-video/contract';
import { and, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { media, type MediaRow } from '../db/schema';
import { Refusal } from '../utils/refusal';

/** Someone on the application page. They have no account, so an upload's id is their proof. */
export const APPLICANT = null;
export type UploaderId = string | typeof APPLICANT;

/** The uploader's uploads that are neither attached nor abandoned. */
export const claimableBy = (ctx: Context, uploaderId: UploaderId): SQL | undefined =>
  and(
    uploaderId === APPLICANT ? isNull(media.uploaderId) : eq(media.uploaderId, uploaderId),
    gt(media.claimableUntil, ctx.now()),
  );

interface ClaimOptions {
  type?: MediaType;
  /** Attaches them to this update, in the order given. */
  updateId?: string;
}

/**
 * Takes ready uploads for good, each only once and only for whoever uploaded it. Call it in the
 * transaction that refers to them: the sweep removes claimed media that nothing refers to.
 */
export async function claimUploads(
  ctx: Context,
  uploaderId: UploaderId,
  ids: string[],
  { type, updateId }: ClaimOptions = {},
): Promise<MediaRow[]> {
  if (ids.length === 0) return [];
  if (new Set(ids).size < ids.length) {
    throw new Refusal('invalid', 'The same upload is listed twice.');
  }
  const uploads = await ctx.db
    .select()
    .from(media)
    .where(and(inArray(media.id, ids), claimableBy(ctx, uploaderId)))
    .orderBy(media.id)
    .for('update');
  if (uploads.length < ids.length) {
    throw new Refusal('not_found', 'An upload is no longer available. Upload the file again.');
  }
  for (const upload of uploads) {
    if (type && upload.type !== type) throw new Refusal('invalid', `Choose a ${type}.`);
    if (upload.state !== 'ready') {
      throw new Refusal('conflict', upload.error ?? 'An upload has not finished yet.');
    }
  }

  const claimed: MediaRow[] = [];
  for (const [position, id] of ids.entries()) {
    const change = { claimableUntil: null, ...(updateId && { updateId, position }) };
    claimed.push(...(await ctx.db.update(media).set(change).where(eq(media.id, id)).returning()));
  }
  return claimed;
}
