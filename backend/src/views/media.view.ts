import type { MediaItem, Pitch } from '@founder-video/contract';
import type { MediaRow } from '../db/schema';

export type ShownMedia = Pick<
  MediaRow,
  'id' | 'type' | 'width' | 'height' | 'durationSec' | 'placeholder'
>;

const address = (media: ShownMedia, file: string): string => `/media/${media.id}/${file}`;

export const pitchView = (media: ShownMedia): Pitch => ({
  pitchVideoUrl: address(media, '720.mp4'),
  pitchVideoLowUrl: address(media, '360.mp4'),
  posterUrl: address(media, 'poster.webp'),
  placeholder: media.placeholder,
  width: media.width,
  height: media.height,
  durationSec: media.durationSec ?? 0,
});

export function mediaItemView(media: ShownMedia): MediaItem {
  const video = media.type === 'video' ? pitchView(media) : undefined;
  return {
    id: media.id,
    type: media.type,
    url: video?.pitchVideoUrl ?? address(media, 'photo.jpg'),
    lowUrl: video?.pitchVideoLowUrl ?? null,
    posterUrl: video?.posterUrl ?? null,
    placeholder: media.placeholder,
    width: media.width,
    height: media.height,
    durationSec: media.durationSec,
  };
}
