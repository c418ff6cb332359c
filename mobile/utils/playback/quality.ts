import type { Quality } from './video';

/**
 * The transcoder's rates in kbit/s. Players report seconds, not bytes, so link speeds are worked
 * out from these; a lighter video flatters the link, and needs less of it in the same measure.
 */
export const VIDEO_KBPS: Record<Quality, number> = { low: 450, high: 1350 };

const KBPS_FOR_HIGH = 2 * VIDEO_KBPS.high;
/** On such a link, swapping a video that has just begun costs a blink. */
const KBPS_FOR_SWAP = 12_000;
const SWAP_WITHIN_SEC = 1;

const SAMPLES_KEPT = 4;
/** Data arrives in blocks, so a shorter stretch misleads unless a great deal arrived in it. */
const SHORTEST_STRETCH_MS = 450;
const DECISIVE_GAIN_SEC = 8;
/** With more than this in hand a player may be idling, so a slow stretch says nothing. */
const HUNGRY_BELOW_SEC = 5;

/** Recent link speeds in kbit/s, oldest first. */
export type SpeedSamples = readonly number[];

export interface BufferReading {
  atMs: number;
  position: number;
  buffered: number;
}

/** The best recent sample, since a stretch that was partly idle can only understate the link. */
export const linkKbps = (samples: SpeedSamples): number => Math.max(0, ...samples);

export const qualityFor = (samples: SpeedSamples): Quality =>
  linkKbps(samples) >= KBPS_FOR_HIGH ? 'high' : 'low';

export const deservesSwapToHigh = (samples: SpeedSamples, position: number): boolean =>
  position < SWAP_WITHIN_SEC && linkKbps(samples) >= KBPS_FOR_SWAP;

export const isMeasurable = (from: BufferReading, to: BufferReading): boolean =>
  to.atMs > from.atMs &&
  (to.atMs - from.atMs >= SHORTEST_STRETCH_MS || to.buffered - from.buffered >= DECISIVE_GAIN_SEC);

/** Adds what the growth of a player's buffer between two readings says about the link. */
export function withStretch(
  samples: SpeedSamples,
  quality: Quality,
  from: BufferReading,
  to: BufferReading,
): SpeedSamples {
  const gainedSec = to.buffered - from.buffered;
  const kbps = Math.round((gainedSec * VIDEO_KBPS[quality] * 1000) / (to.atMs - from.atMs));
  const wasHungry = from.buffered - from.position < HUNGRY_BELOW_SEC;
  const isTelling = kbps > 0 && (wasHungry || kbps > linkKbps(samples));
  return isTelling ? [...samples, kbps].slice(-SAMPLES_KEPT) : samples;
}
