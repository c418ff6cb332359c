import type { CaptionCue, MediaItem, Pitch } from '@founder-video/contract';

export type Quality = 'low' | 'high';

export interface Size {
  width: number;
  height: number;
}

/** What a player needs of a pitch or of an update's video. Addresses are relative to the server. */
export interface Video extends Size {
  urls: Record<Quality, string>;
  posterUrl: string;
  placeholder: string;
  durationSec: number;
}

export function videoOfPitch(pitch: Pitch): Video {
  const { posterUrl, placeholder, width, height, durationSec } = pitch;
  const urls = { high: pitch.pitchVideoUrl, low: pitch.pitchVideoLowUrl };
  return { urls, posterUrl, placeholder, width, height, durationSec };
}

export function videoOfMedia({ url, lowUrl, placeholder, ...item }: MediaItem): Video {
  return {
    urls: { high: url, low: lowUrl ?? url },
    posterUrl: item.posterUrl ?? placeholder,
    placeholder,
    width: item.width,
    height: item.height,
    durationSec: item.durationSec ?? 0,
  };
}

const LEAST_SHARE_KEPT = 0.65;

/** A portrait video fills a portrait frame, unless that would crop too much of it away. */
export function fillsFrame(video: Size, frame: Size): boolean {
  const [videoShape, frameShape] = [video.width / video.height, frame.width / frame.height];
  const kept = Math.min(videoShape / frameShape, frameShape / videoShape);
  return videoShape < 1 && frameShape < 1 && kept >= LEAST_SHARE_KEPT;
}

/** The size at which a video is drawn, centred in its frame. */
export function pictureSize(video: Size, frame: Size): Size {
  if (fillsFrame(video, frame)) return frame;
  const scale = Math.min(frame.width / video.width, frame.height / video.height);
  return { width: video.width * scale, height: video.height * scale };
}

export function captionAt(cues: readonly CaptionCue[], second: number): string {
  return cues
    .filter(({ start, end }) => start <= second && second < end)
    .map(({ text }) => text)
    .join('\n');
}

/** 75 as `1:15`. */
export function playTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
