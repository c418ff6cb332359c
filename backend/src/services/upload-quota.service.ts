import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { media } from '../db/schema';
import { Refusal } from '../utils/refusal';
import { APPLICANT, claimableBy, type UploaderId } from './upload-claim.service';

const GIGABYTE = 2 ** 30;

/** For each person, and for all applicants together. Sizes are those of the original files. */
const UPLOAD_QUOTA = {
  unattachedFiles: 200,
  unfinishedGigabytes: 5,
  publishedGigabytes: 50,
};

async function usage(ctx: Context, where: SQL | undefined) {
  const [totals] = await ctx.db
    .select({
      files: sql`count(*)`.mapWith(Number),
      bytes: sql`coalesce(sum(${media.size}), 0)`.mapWith(Number),
    })
    .from(media)
    .where(where);
  return totals!;
}

/** Refuses one more upload past the quota. Call it in the transaction that adds the upload. */
export async function checkQuota(
  ctx: Context,
  uploaderId: UploaderId,
  size: number,
): Promise<void> {
  // Uploads that start together are counted one after another.
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${`uploads ${uploaderId}`}))`);
  const { unattachedFiles, unfinishedGigabytes, publishedGigabytes } = UPLOAD_QUOTA;
  const claimable = claimableBy(ctx, uploaderId);
  const unattached = await usage(ctx, and(claimable, ne(media.state, 'failed')));
  const unfinished = await usage(
    ctx,
    and(claimable, inArray(media.state, ['uploading', 'processing'])),
  );
  const isFull =
    unattached.files >= unattachedFiles || unfinished.bytes + size > unfinishedGigabytes * GIGABYTE;

  if (uploaderId === APPLICANT) {
    if (!isFull) return;
    throw new Refusal(
      'unavailable',
      'Too many videos are arriving just now. Try again in an hour.',
    );
  }
  if (isFull) {
    throw new Refusal(
      'too_large',
      `The limit is ${unattachedFiles} unpublished uploads, and ${unfinishedGigabytes} GB of unfinished ones. Publish or remove some first.`,
    );
  }
  const published = await usage(
    ctx,
    and(eq(media.uploaderId, uploaderId), sql`${media.updateId} is not null`),
  );
  if (published.bytes + size > publishedGigabytes * GIGABYTE) {
    throw new Refusal(
      'too_large',
      `The limit is ${publishedGigabytes} GB of photos and videos for each person. Delete older updates to make room.`,
    );
  }
}
