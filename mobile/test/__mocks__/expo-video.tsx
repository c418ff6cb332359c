import { EventEmitter } from 'node:events';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

/** The players that hold a decoder right now. */
export const players = new Set<FakePlayer>();

/** Loads at once and decodes nothing. Like the real one, it throws when called after release. */
class FakePlayer {
  #events = new EventEmitter().setMaxListeners(0);
  source = null;
  status = 'idle';
  playing = false;
  muted = false;
  loop = false;
  playbackRate = 1;
  currentTime = 0;
  duration = 0;
  bufferedPosition = 0;

  constructor(source) {
    players.add(this);
    if (source) void this.replaceAsync(source);
  }

  #assertHeld() {
    if (!players.has(this)) throw new Error('Cannot use shared object that was already released');
  }

  #setPlaying(isPlaying: boolean) {
    this.#assertHeld();
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  addListener(name: string, listener) {
    this.#events.on(name, listener);
    return { remove: () => this.removeListener(name, listener) };
  }

  removeListener(name: string, listener) {
    this.#events.off(name, listener);
  }

  emit(name: string, payload?) {
    this.#events.emit(name, payload);
  }

  setStatus(status: string, error?) {
    this.status = status;
    this.emit('statusChange', { status, error });
  }

  async replaceAsync(source) {
    this.#assertHeld();
    Object.assign(this, { source, status: 'loading', currentTime: 0 });
    await Promise.resolve();
    this.duration = this.bufferedPosition = source ? 20 : 0;
    this.setStatus(source ? 'readyToPlay' : 'idle');
  }

  play() {
    this.#setPlaying(true);
  }

  pause() {
    this.#setPlaying(false);
  }

  release() {
    players.delete(this);
  }
}

export const createVideoPlayer = (source) => new FakePlayer(source);

export function useVideoPlayer(source, setUp?) {
  const player = useMemo(() => {
    const created = new FakePlayer(source);
    setUp?.(created);
    return created;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the real hook also compares by value
  }, [JSON.stringify(source)]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function VideoView({ player, onFirstFrameRender, ...view }) {
  useEffect(() => {
    const report = () => player?.status === 'readyToPlay' && onFirstFrameRender?.();
    report();
    return player?.addListener('statusChange', report).remove;
  }, [player, onFirstFrameRender]);
  return <View {...view} />;
}

export const clearVideoCacheAsync = jest.fn(async () => {
  if (players.size > 0) throw new Error('Cannot clear the cache while there are active players');
});
