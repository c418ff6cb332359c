import {
  UPLOAD_PART_BYTES,
  type MediaItem,
  type Pitch,
  type Upload,
} from '@founder-video/contract';
import type { Context } from '../context';
import type { MediaRow } from '../db/schema';
import { PHOTO_FILE, VIDEO_FILES } from '../utils/media-files';
import { mediaSignature, type SignaturePurpose } from '../utils/media-signature';

export type ShownMedia = Pick<
  MediaRow,
  'id' | 'type' | 'width' | 'height' | 'durationSec' | 'placeholder'
>;

const address = (media: { id: string }, file: string, query: string): string =>
  `/media/${media.id}/${file}${query}`;

const signedQuery = (ctx: Context, media: ShownMedia, purpose: SignaturePurpose): string =>
  `?signature=${mediaSignature(ctx, media.id, purpose)}`;

const pitch = (media: ShownMedia, query = ''): Pitch => ({
  pitchVideoUrl: address(media, VIDEO_FILES.high, query),
  pitchVideoLowUrl: address(media, VIDEO_FILES.low, query),
  posterUrl: address(media, VIDEO_FILES.poster, query),
  placeholder: media.placeholder,
  width: media.width,
  height: media.height,
  durationSec: media.durationSec ?? 0,
});

function item(media: ShownMedia, query = ''): MediaItem {
  const video = media.type === 'video' ? pitch(media, query) : undefined;
  return {
    id: media.id,
    type: media.type,
    url: video?.pitchVideoUrl ?? address(media, PHOTO_FILE, query),
    lowUrl: video?.pitchVideoLowUrl ?? null,
    posterUrl: video?.posterUrl ?? null,
    placeholder: media.placeholder,
    width: media.width,
    height: media.height,
    durationSec: media.durationSec,
  };
}

/** Stable addresses, which answer while the startup is live and the content is not removed. */
export const pitchView = (media: ShownMedia): Pitch => pitch(media);
export const mediaItemView = (media: ShownMedia): MediaItem => item(media);
export const posterAddress = (id: string): string => address({ id }, VIDEO_FILES.poster, '');

/** Short-lived addresses that answer in any state: for staff and a startup's own founders only. */
export const signedPitchView = (ctx: Context, media: ShownMedia): Pitch =>
  pitch(media, signedQuery(ctx, media, 'review'));
export const signedMediaItemView = (ctx: Context, media: ShownMedia): MediaItem =>
  item(media, signedQuery(ctx, media, 'review'));

export const uploadView = (ctx: Context, upload: MediaRow): Upload => ({
  id: upload.id,
  state: upload.state,
  partSize: UPLOAD_PART_BYTES,
  receivedParts: upload.receivedParts.toSorted((a, b) => a - b),
  error: upload.error,
  media: upload.state === 'ready' ? item(upload, signedQuery(ctx, upload, 'upload')) : null,
});
