import { idSchema, PACED } from '@founder-video/contract';
import type { Request, RequestHandler } from 'express';
import { extname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ByteRange } from '../adapters/media-store';
import type { Context } from '../context';
import { findMediaFile } from '../services/media.service';
import { pace } from '../utils/pace';
import { found } from '../utils/refusal';

// `private` keeps shared caches from serving a file after its content has been removed.
const CACHE_PUBLISHED = 'private, max-age=31536000, immutable';
const CACHE_SIGNED = 'private, max-age=1800';

/** Players ask for one range; HTTP lets a server answer anything else with the whole file. */
function requestedRange(req: Request, size: number): ByteRange | 'outside' | undefined {
  const ranges = req.range(size, { combine: true });
  if (ranges === -1) return 'outside';
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

export const serveFile =
  (ctx: Context): RequestHandler<{ id: string; file: string }> =>
  async (req, res) => {
    const id = found(idSchema.safeParse(req.params.id).data, 'file');
    const { file } = req.params;
    const signature = String(req.query.signature ?? '');
    const { key, size, isPublic } = await findMediaFile(ctx, { id, file, signature });

    const range = requestedRange(req, size);
    if (range === 'outside')
      return void res.status(416).set('Content-Range', `bytes */${size}`).end();

    res.set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': isPublic ? CACHE_PUBLISHED : CACHE_SIGNED,
      // A file never changes, and browsers keep part of one only if it has a strong tag.
      ETag: `"${key}"`,
    });
    if (req.fresh) return void res.status(304).end();

    res
      .type(extname(file))
      .set('Content-Length', String(range ? range.end - range.start + 1 : size));
    if (range) res.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
    if (req.method === 'HEAD') return void res.end();

    // Every swipe hangs up on a video: before it starts, or while it is sent.
    if (res.destroyed) return;
    const bytes = ctx.mediaStore.read(key, range);
    const sending = PACED in req.query ? pipeline(bytes, pace, res) : pipeline(bytes, res);
    await sending.catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  };
