import { z } from 'zod';
import { idParams, idSchema } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

export const MEDIA_TYPES = ['photo', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export const UPLOAD_STATES = ['uploading', 'processing', 'ready', 'failed'] as const;

/** With this in its query, a video is sent only a little faster than it plays. */
export const PACED = 'paced';

export const pacedAddress = (address: string): string =>
  `${address}${address.includes('?') ? '&' : '?'}${PACED}=true`;

/** Addresses are relative to the server. */
export const mediaItemSchema = z.object({
  id: idSchema,
  type: z.enum(MEDIA_TYPES),
  url: z.string(),
  /** The 360p form of a video. */
  lowUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
  /** A tiny picture as a data URI, shown until the real one arrives. */
  placeholder: z.string(),
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

/** A clip that a phone calls 60 s probes as 60.1 s. */
export const LONGEST_VIDEO_SEC = LIMITS.videoSeconds + 0.5;

export const VIDEO_LIMITS = `${LIMITS.videoSeconds} seconds and ${LIMITS.mediaBytes / 2 ** 20} MB`;

/** The app says these before it uploads anything, and the server when it sees the file. */
export const MEDIA_REFUSALS = {
  empty: 'This file is empty.',
  tooLarge: `This file is too large. The limit is ${LIMITS.mediaBytes / 2 ** 20} MB.`,
  tooLong: `This video is too long. The limit is ${LIMITS.videoSeconds} seconds.`,
  tooMany: `An update can have at most ${LIMITS.updateMedia} photos and videos.`,
} as const;

export const PHOTO_LONGEST_SIDE = 2048;

/** Small enough that a dropped connection costs seconds, large enough to keep a fast one busy. */
export const UPLOAD_PART_BYTES = 2 * 2 ** 20;

export const partCountOf = (size: number): number => Math.ceil(size / UPLOAD_PART_BYTES);

export const uploadSchema = z.object({
  id: idSchema,
  state: z.enum(UPLOAD_STATES),
  partSize: z.number(),
  receivedParts: z.array(z.number()),
  /** Why the file was refused, fit to show. */
  error: z.string().nullable(),
  media: mediaItemSchema.nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const uploadSizeSchema = z
  .number({ error: "Give the file's size in bytes." })
  .min(1, MEDIA_REFUSALS.empty)
  .max(LIMITS.mediaBytes, MEDIA_REFUSALS.tooLarge)
  .int("Give the file's size in whole bytes.");

const partParams = idParams.extend({
  n: z.coerce.number({ error: 'Parts are numbered from 0.' }).int().min(0),
});

export const mediaRoutes = {
  createUpload: {
    method: 'post',
    path: '/uploads',
    summary: 'Start uploading a photo or a video',
    body: z.object({
      type: z.enum(MEDIA_TYPES, { error: 'Choose a photo or a video.' }),
      size: uploadSizeSchema,
    }),
    response: uploadSchema,
    status: 201,
  },
  sendUploadPart: {
    method: 'put',
    path: '/uploads/:id/parts/:n',
    summary: 'Send one part, in any order; sending it again is safe',
    params: partParams,
    fileField: 'part',
  },
  completeUpload: {
    method: 'post',
    path: '/uploads/:id/complete',
    summary: 'Have the file processed, once every part has arrived',
    params: idParams,
    response: uploadSchema,
  },
  getUpload: {
    method: 'get',
    path: '/uploads/:id',
    summary: 'See which parts have arrived, and the outcome',
    params: idParams,
    response: uploadSchema,
  },
  discardUpload: {
    method: 'delete',
    path: '/uploads/:id',
    summary: 'Discard an upload that is not attached to anything',
    params: idParams,
  },
  createApplicationUpload: {
    method: 'post',
    path: '/application-uploads',
    summary: "Start uploading an application's pitch video; the id is the sender's only proof",
    body: z.object({ size: uploadSizeSchema }),
    response: uploadSchema,
    status: 201,
  },
  sendApplicationUploadPart: {
    method: 'put',
    path: '/application-uploads/:id/parts/:n',
    summary: "Send one part of an application's pitch video",
    params: partParams,
    fileField: 'part',
  },
  completeApplicationUpload: {
    method: 'post',
    path: '/application-uploads/:id/complete',
    summary: "Have an application's pitch video processed",
    params: idParams,
    response: uploadSchema,
  },
  getApplicationUpload: {
    method: 'get',
    path: '/application-uploads/:id',
    summary: "See how far an application's pitch video has come",
    params: idParams,
    response: uploadSchema,
  },
} satisfies RouteTable;
