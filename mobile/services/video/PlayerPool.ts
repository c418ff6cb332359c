import { useLink } from '@/store/link';
import { qualityFor } from '@/utils/playback/quality';
import { holds, PLAYER_COUNT, playerIndexOf, stepFor } from '@/utils/playback/schedule';
import type { Video } from '@/utils/playback/video';
import { Playback } from './Playback';

/** A card that played longer than this under the finger starts over, so no opening word is lost. */
const LONGEST_PREVIEW_MS = 500;
const LONGEST_FLICK_MS = 1000;

export interface PoolSettings {
  videos: readonly Video[];
  visible: boolean;
  paused: boolean;
  muted: boolean;
  rate: number;
}

/**
 * The three players of a swipe feed. The pager calls it directly, so that a video starts without
 * waiting for a render.
 */
export class PlayerPool {
  private readonly playbacks = Array.from({ length: PLAYER_COUNT }, () => new Playback());
  private settings: PoolSettings = {
    videos: [],
    visible: false,
    paused: false,
    muted: true,
    rate: 1,
  };
  private landedOn = 0;
  private heading = 0;
  private headingSinceMs = 0;
  private arrivedAtMs: number | null = null;
  private flickingUntilMs = 0;
  private moving = false;
  private isScheduling = false;

  constructor() {
    this.playbacks.forEach(({ store }) => store.subscribe(() => this.schedule()));
  }

  get page(): number {
    return this.landedOn;
  }

  playbackAt(page: number): Playback {
    return this.playbacks[playerIndexOf(page)]!;
  }

  configure(settings: Partial<PoolSettings>): void {
    this.settings = { ...this.settings, ...settings };
    this.schedule();
  }

  /** The finger is still down, and the drag would now land on `page`. */
  headTo(page: number): void {
    this.heading = page;
    this.headingSinceMs = Date.now();
    this.moving = true;
    this.schedule();
  }

  landOn(page: number): void {
    const arriving = this.playbackAt(page);
    if (page !== this.page && holds(arriving.state, this.settings.videos[page])) {
      const wasPreviewedLong =
        page === this.heading && Date.now() - this.headingSinceMs > LONGEST_PREVIEW_MS;
      // A preload may have failed on a link that has since come back.
      if (arriving.state.failed) arriving.reload();
      else if (wasPreviewedLong) arriving.seek(0);
    }
    if (page !== this.page) {
      const now = Date.now();
      const wasFlick = page > this.page && now - (this.arrivedAtMs ?? now) < LONGEST_FLICK_MS;
      this.flickingUntilMs = wasFlick ? now + LONGEST_FLICK_MS : 0;
      this.arrivedAtMs = now;
    }
    this.landedOn = page;
    this.headTo(page);
  }

  rest(): void {
    this.moving = false;
    this.schedule();
  }

  private schedule(): void {
    // The steps below change the players' states, which would call this again.
    if (this.isScheduling) return;
    this.isScheduling = true;

    const { videos, visible, paused, muted, rate } = this.settings;
    const { page, heading, moving } = this;
    // The first card's view begins when there is something to see.
    if (visible && this.playbackAt(page).state.hasFrame) this.arrivedAtMs ??= Date.now();
    const quality = qualityFor(useLink.getState().samples);
    const flicking = Date.now() < this.flickingUntilMs;
    const feed = { videos, page, heading, moving, flicking, visible, quality };
    for (const near of [page, page + 1, page - 1]) {
      const playback = this.playbackAt(near);
      const video = videos[near];
      const playing = visible && !paused && near === heading && video !== undefined;
      const step = stepFor(near, feed, (at) => this.playbackAt(at).state);
      if (step === 'unload') playback.unload();
      playback.control({ playing, muted: muted || !playing, rate: playing ? rate : 1 });
      if (step === 'load' && video) playback.load(video);
    }
    this.isScheduling = false;
  }
}
