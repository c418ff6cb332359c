import { CAPTION_FILE_BYTES, routes } from '@founder-video/contract';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { Refusal } from '../utils/refusal';

const { fileField } = routes.readCaptionFile;
const read = multer({ limits: { fileSize: CAPTION_FILE_BYTES, files: 1, fields: 0 } }).single(
  fileField,
);

export const readCaptionFile: RequestHandler = (req, res, next) =>
  read(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(new Refusal('too_large', `Captions can be at most ${CAPTION_FILE_BYTES / 1024} KB.`));
    } else if (error || !req.file) {
      next(new Refusal('invalid', `Send one file, in the multipart field "${fileField}".`));
    } else next();
  });
