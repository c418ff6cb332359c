import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { media, startups, updates } from '../db/schema';
import { FILES_BY_TYPE } from '../utils/media-files';
import { isValidSignature } from '../utils/media-signature';
import { found, Refusal } from '../utils/refusal';
import { startupIsLive } from './visibility';

const findReadyMedia = prepared((db) => {
  const id = sql.placeholder('id');
  const isLivePitch = sql`exists (select from ${startups}
    where ${eq(startups.pitchMediaId, id)} and ${startupIsLive})`;
  const isInLiveUpdate = sql`exists (select from ${startups}
    where ${eq(startups.id, updates.startupId)} and not ${updates.removed} and ${startupIsLive})`;
  return db
    .select({
      type: media.type,
      claimableUntil: media.claimableUntil,
      isPublic: sql<boolean>`${isLivePitch} or ${isInLiveUpdate}`,
    })
    .from(media)
    .leftJoin(updates, eq(updates.id, media.updateId))
    .where(and(eq(media.id, id), eq(media.state, 'ready')));
});

/** Turns a failure of the media store into an answer that invites a retry. */
export async function fromStore<Result>(ctx: Context, call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (err) {
    if ((err as NodeJS.ErrnoException).code === 'ENOSPC') throw err;
    ctx.log.error({ err }, 'media store failed');
    throw new Refusal('unavailable', 'Photos and videos are out of reach. Try again shortly.');
  }
}

export interface MediaFile {
  key: string;
  size: number;
  isPublic: boolean;
}

/** Checked on every request, so a removal or a suspension takes effect at once. */
export async function findMediaFile(
  ctx: Context,
  { id, file, signature }: { id: string; file: string; signature: string },
): Promise<MediaFile> {
  const [row] = await findReadyMedia(ctx, { id });
  const { type, isPublic, claimableUntil } = found(row, 'file');
  const mayBeSeen =
    isPublic ||
    isValidSignature(ctx, id, 'review', signature) ||
    (claimableUntil !== null && isValidSignature(ctx, id, 'upload', signature));
  found(mayBeSeen && FILES_BY_TYPE[type].includes(file), 'file');

  const key = `${id}/${file}`;
  return { key, isPublic, size: found(await fromStore(ctx, ctx.mediaStore.size(key)), 'file') };
}
