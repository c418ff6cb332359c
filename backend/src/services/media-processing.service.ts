import { partCountOf } from '@founder-video/contract';
import { and, eq } from 'drizzle-orm';
import { createWriteStream } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MediaRefusal } from '../adapters/media-refusal';
import { processPhoto } from '../adapters/photo';
import { clearStaleScratch, scratchFolder } from '../adapters/scratch';
import { transcodeVideo } from '../adapters/transcoder';
import type { Context } from '../context';
import { media, type MediaRow } from '../db/schema';
import { FILES_BY_TYPE, partKey } from '../utils/media-files';
import { COULD_NOT_PROCESS, endProcessing, removeMediaFiles } from './media-sweep.service';

async function* bytesOf({ mediaStore }: Context, { id, size }: MediaRow): AsyncIterable<Buffer> {
  for (let n = 0; n < partCountOf(size); n++) {
    if (!(await mediaStore.size(partKey(id, n)))) throw new MediaRefusal(COULD_NOT_PROCESS);
    yield* mediaStore.read(partKey(id, n));
  }
}

async function convertAndStore(ctx: Context, upload: MediaRow): Promise<Partial<MediaRow>> {
  await clearStaleScratch(ctx.config, ctx.now());
  await using scratch = await mkdtempDisposable(join(scratchFolder(ctx.config), 'job-'));
  // It has no extension, so only its bytes can say what it is.
  const original = join(scratch.path, 'original');
  await pipeline(bytesOf(ctx, upload), createWriteStream(original));

  const convert = upload.type === 'video' ? transcodeVideo : processPhoto;
  const facts = await convert(original, scratch.path);
  for (const file of FILES_BY_TYPE[upload.type]) {
    await ctx.mediaStore.put(`${upload.id}/${file}`, join(scratch.path, file));
  }
  return facts;
}

/** Safe to run again from any point. A fault that is not the file's is thrown, to be retried. */
export async function processUpload(ctx: Context, { mediaId }: { mediaId: string }): Promise<void> {
  const thisUpload = eq(media.id, mediaId);
  const [upload] = await ctx.db
    .select()
    .from(media)
    .where(and(thisUpload, eq(media.state, 'processing')));
  if (upload) {
    try {
      await endProcessing(ctx, thisUpload, {
        state: 'ready',
        ...(await convertAndStore(ctx, upload)),
      });
    } catch (error) {
      if (!(error instanceof MediaRefusal)) throw error;
      await endProcessing(ctx, thisUpload, { state: 'failed', error: error.message });
    }
  }
  await removeMediaFiles(ctx, { mediaId });
}
