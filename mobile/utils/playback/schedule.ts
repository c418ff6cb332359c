import type { Quality, Video } from './video';

/** Android runs out of decoders beyond this. */
export const PLAYER_COUNT = 3;

/** Neighbouring cards never share a player, and a card keeps its player while it is near. */
export const playerIndexOf = (page: number): number => (page + PLAYER_COUNT) % PLAYER_COUNT;

export interface PlayerState {
  video: Video | null;
  quality: Quality;
  hasFrame: boolean;
  /** It has been asked to play, so it is past its opening and may still be downloading. */
  hasPlayed: boolean;
  /** It should be playing, and has been waiting for data for a noticeable time. */
  stalled: boolean;
  failed: boolean;
  position: number;
  buffered: number;
}

export const IDLE_PLAYER: PlayerState = {
  video: null,
  quality: 'low',
  hasFrame: false,
  hasPlayed: false,
  stalled: false,
  failed: false,
  position: 0,
  buffered: 0,
};

export interface FeedState {
  videos: readonly Video[];
  page: number;
  /** The page that a drag in progress would land on; otherwise `page`. */
  heading: number;
  moving: boolean;
  /** The viewer is skimming, and will most likely leave this card within a second too. */
  flicking: boolean;
  /** False on another screen, in the background and behind the lock. */
  visible: boolean;
  quality: Quality;
}

export type PlayerStep = 'keep' | 'load' | 'unload';

const SAFE_LEAD_SEC = 1;

export const holds = (player: Pick<PlayerState, 'video'>, video: Video | undefined): boolean =>
  video !== undefined && player.video?.urls.high === video.urls.high;

export function canShareLink(player: PlayerState, video: Video | undefined): boolean {
  if (!video) return true;
  if (!holds(player, video)) return false;
  const wanted = Math.min(player.position + SAFE_LEAD_SEC, video.durationSec * 0.9);
  return player.failed || (player.hasFrame && !player.stalled && player.buffered >= wanted);
}

const isPrepared = (player: PlayerState, video: Video | undefined): boolean =>
  !video || (holds(player, video) && (player.hasFrame || player.failed));

/**
 * What the player of a page next to or at `feed.page` should do. The link goes first to the video
 * being watched, then to the next one, then to the previous one.
 */
export function stepFor(
  page: number,
  feed: FeedState,
  playerAt: (page: number) => PlayerState,
): PlayerStep {
  const video = feed.videos[page];
  const player = playerAt(page);
  if (!video) return 'unload';

  const isHeld = holds(player, video);
  if (page === feed.page || page === feed.heading) return isHeld ? 'keep' : 'load';
  if (!feed.visible) return 'unload';

  const watched = playerAt(feed.heading);
  const isNext = page > feed.page;
  const isLinkFree = canShareLink(watched, feed.videos[feed.heading]);
  const hasTurn = isNext
    ? isLinkFree || (feed.flicking && !watched.stalled)
    : isLinkFree &&
      !feed.flicking &&
      isPrepared(playerAt(feed.page + 1), feed.videos[feed.page + 1]);

  if (!isHeld) return hasTurn ? 'load' : 'unload';
  // The card that was left may still be downloading, and the viewer is waiting for this one.
  if (player.hasPlayed && !isPrepared(watched, feed.videos[feed.heading])) return 'unload';
  // It may be partly on screen, where a reload would flicker.
  if (feed.moving) return 'keep';
  // Loading afresh rewinds it and ends its download; what it had comes back from the cache.
  if (player.hasPlayed) return hasTurn ? 'load' : 'unload';
  if (watched.stalled && !player.hasFrame) return 'unload';
  return isNext && hasTurn && player.quality !== feed.quality ? 'load' : 'keep';
}
