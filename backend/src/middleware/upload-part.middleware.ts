import { routes, UPLOAD_PART_BYTES } from '@founder-video/contract';
import type { RequestHandler } from 'express';
import multer, { diskStorage } from 'multer';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '../adapters/scratch';
import type { Context } from '../context';
import { Refusal } from '../utils/refusal';

const { fileField } = routes.sendUploadPart;

function asRefusal(error: NodeJS.ErrnoException): Error {
  if (error.syscall) return error;
  return error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal('too_large', `A part can be at most ${UPLOAD_PART_BYTES} bytes.`)
    : new Refusal('invalid', `Send one whole file, in the multipart field "${fileField}".`);
}

/** Streams a part to a scratch file, which goes when the request ends, however it ends. */
export const readPart =
  ({ config, log }: Context): RequestHandler =>
  (req, res, next) => {
    const [folder, name] = [scratchFolder(config), randomUUID()];
    res.once('close', () => {
      rm(join(folder, name), { force: true }).catch((err) =>
        log.warn({ err }, 'scratch file kept'),
      );
    });
    const read = multer({
      storage: diskStorage({
        destination: folder,
        filename: (_req, _file, done) => done(null, name),
      }),
      limits: { fileSize: UPLOAD_PART_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 },
    }).single(fileField);
    read(req, res, (error) => next(error && asRefusal(error)));
  };
