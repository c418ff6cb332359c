import { z } from 'zod';
import { idSchema } from './fields';
import type { RouteTable } from './route';

export const MEDIA_TYPES = ['photo', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export const UPLOAD_STATES = ['uploading', 'processing', 'ready', 'failed'] as const;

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

export const mediaRoutes = {} satisfies RouteTable;
