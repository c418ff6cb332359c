import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import { fingerprint } from './secrets';

/** `upload` lets an uploader see a file until it is attached; `review` holds in any state. */
export type SignaturePurpose = 'upload' | 'review';

// An address is the same within a window, so a refetch does not restart a playing video.
const WINDOW_SEC = 1800;

const nowSec = (ctx: Context) => ctx.now().getTime() / 1000;

const sign = (ctx: Context, mediaId: string, purpose: SignaturePurpose, expires: number) =>
  `${expires}.${fingerprint(ctx.config.secret, `media ${mediaId} ${purpose} ${expires}`)}`;

/** Opens every file of one media item for 30 to 60 minutes. */
export const mediaSignature = (ctx: Context, mediaId: string, purpose: SignaturePurpose): string =>
  sign(ctx, mediaId, purpose, (Math.ceil(nowSec(ctx) / WINDOW_SEC) + 1) * WINDOW_SEC);

export function isValidSignature(
  ctx: Context,
  mediaId: string,
  purpose: SignaturePurpose,
  signature: string,
): boolean {
  const expires = parseInt(signature, 10);
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(ctx, mediaId, purpose, expires));
  return (
    expires > nowSec(ctx) && given.length === expected.length && timingSafeEqual(given, expected)
  );
}
