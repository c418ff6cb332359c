import { pacedAddress } from '@founder-video/contract';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { createStore } from 'zustand';
import { absoluteUrl } from '@/services/serverAddress';
import { useLink } from '@/store/link';
import { deservesSwapToHigh, qualityFor } from '@/utils/playback/quality';
import { IDLE_PLAYER, type PlayerState } from '@/utils/playback/schedule';
import type { Quality, Video } from '@/utils/playback/video';
import { ignoreInterruptedPlay } from './interruptedPlay';
import { holdVideoCache } from './mediaCache';
import { LinkMeter } from './LinkMeter';

const TICK_SEC = 0.25;
const STALLED_AFTER_MS = 1000;
const FAILED_AFTER_MS = 20_000;
const SECONDS_AHEAD = { playing: 10, waiting: 3 };

export interface Controls {
  playing: boolean;
  muted: boolean;
  rate: number;
}

ignoreInterruptedPlay();

/**
 * One video player, and what the app wants of it. It takes orders at any time; the device's player
 * exists only while a `PlaybackView` shows it.
 */
export class Playback {
  readonly store = createStore<PlayerState>(() => IDLE_PLAYER);
  private readonly onEnd?: () => void;
  private player: VideoPlayer | null = null;
  private controls: Controls = { playing: false, muted: true, rate: 1 };
  private meter: LinkMeter | null = null;
  private isWaiting = false;
  private patience: ReturnType<typeof setTimeout>[] = [];
  private loads = 0;

  /** Without `onEnd` the video loops. */
  constructor(onEnd?: () => void) {
    this.onEnd = onEnd;
  }

  get state(): PlayerState {
    return this.store.getState();
  }

  createPlayer(): VideoPlayer {
    const player = createVideoPlayer(null);
    player.loop = !this.onEnd;
    player.muted = true;
    // Other apps' music goes on while we are muted.
    player.audioMixingMode = 'auto';
    return player;
  }

  /** Call once the player's view is mounted: on the web it fetches nothing before. */
  attach(player: VideoPlayer): () => void {
    this.player = player;
    const leaveCache = holdVideoCache();
    const subscriptions = [
      // Asking an Android player for its position blocks, so it is only ever read from here.
      player.addListener('timeUpdate', ({ currentTime, bufferedPosition }) =>
        this.onTick(currentTime, bufferedPosition),
      ),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') this.fail();
        else if (status !== 'idle') this.setWaiting(status === 'loading');
      }),
      player.addListener('playToEnd', () => this.onEnd?.()),
    ];
    player.timeUpdateEventInterval = TICK_SEC;
    this.reload();

    return () => {
      this.player = null;
      this.setWaiting(false);
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.pause();
      void player.replaceAsync(null).finally(() => {
        player.release();
        leaveCache();
      });
    };
  }

  load(video: Video, position = 0, quality = qualityFor(useLink.getState().samples)): void {
    const load = ++this.loads;
    const { player } = this;
    if (player) {
      // The low quality is small, and arrives at full speed so that the link can be measured.
      const address = quality === 'high' ? pacedAddress(video.urls.high) : video.urls.low;
      this.meter = new LinkMeter(address, quality, position);
      const isLatest = () => load === this.loads && player === this.player;
      player.replaceAsync({ uri: absoluteUrl(address), useCaching: true }).then(
        () => {
          if (!isLatest()) return;
          if (position > 0) player.currentTime = position;
          this.applyControls();
        },
        () => isLatest() && this.fail(),
      );
      // On the web a new source starts by itself.
      if (!this.controls.playing) player.pause();
    }
    this.setWaiting(true);
    this.store.setState({
      ...IDLE_PLAYER,
      video,
      quality,
      position,
      hasPlayed: this.controls.playing,
    });
  }

  /** Fetches the video again and carries on from the same second. */
  reload(quality?: Quality): void {
    const { video, position } = this.state;
    if (video) this.load(video, position, quality);
  }

  unload(): void {
    if (!this.state.video) return;
    this.empty();
    this.store.setState(IDLE_PLAYER);
  }

  control(wanted: Controls): void {
    const { playing, muted, rate } = this.controls;
    if (wanted.playing === playing && wanted.muted === muted && wanted.rate === rate) return;
    this.controls = wanted;
    this.applyControls();
    if (wanted.playing !== playing) this.setWaiting(this.isWaiting);
    if (wanted.playing) this.store.setState({ hasPlayed: true });
  }

  seek(second: number): void {
    const { video } = this.state;
    if (!video) return;
    // The very end would loop straight back to the start.
    const position = Math.max(0, Math.min(second, video.durationSec - TICK_SEC));
    this.meter?.stop();
    if (this.player) this.player.currentTime = position;
    this.store.setState({ position });
  }

  readonly onFirstFrame = (): void => {
    if (!this.state.video) return;
    this.setWaiting(false);
    this.store.setState({ hasFrame: true });
  };

  private applyControls(): void {
    const { player } = this;
    if (!player || !this.state.video) return;
    const { playing, muted, rate } = this.controls;
    player.muted = muted;
    player.bufferOptions = {
      preferredForwardBufferDuration: playing ? SECONDS_AHEAD.playing : SECONDS_AHEAD.waiting,
      minBufferForPlayback: 0.5,
      prioritizeTimeOverSizeThreshold: true,
    };
    if (!playing) return player.pause();
    // On iOS setting a rate also starts the player.
    player.playbackRate = rate;
    player.play();
  }

  private onTick(position: number, buffered: number): void {
    const { hasFrame, failed, quality } = this.state;
    if (!hasFrame || failed) return;
    this.meter?.read(position, buffered);
    this.store.setState({ position, buffered });
    const { samples } = useLink.getState();
    if (this.controls.playing && quality === 'low' && deservesSwapToHigh(samples, position)) {
      this.reload('high');
    }
  }

  private setWaiting(isWaiting: boolean): void {
    this.isWaiting = isWaiting;
    this.patience.splice(0).forEach(clearTimeout);
    if (isWaiting && this.controls.playing && this.player) {
      this.patience = [
        setTimeout(() => this.onStall(), STALLED_AFTER_MS),
        setTimeout(() => this.fail(), FAILED_AFTER_MS),
      ];
    } else if (this.state.stalled) {
      this.store.setState({ stalled: false });
    }
  }

  private onStall(): void {
    useLink.setState({ samples: [] });
    if (this.state.quality === 'high') this.reload('low');
    this.store.setState({ stalled: true });
  }

  private fail(): void {
    if (!this.state.video) return;
    // Emptied, so that a video that recovers late cannot sound from behind its poster.
    this.empty();
    this.store.setState({ failed: true, hasFrame: false });
  }

  private empty(): void {
    this.loads++;
    this.player?.pause();
    void this.player?.replaceAsync(null);
    this.setWaiting(false);
  }
}
