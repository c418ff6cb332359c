import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';
import type { Playback } from '@/services/video/Playback';
import { holds, IDLE_PLAYER, type PlayerState } from '@/utils/playback/schedule';
import type { Video } from '@/utils/playback/video';
import { useIsForeground } from './useIsForeground';

/** Part of a player's state, which reads as idle while the player still holds another video. */
export function usePlayback<Value>(
  playback: Playback,
  video: Video | undefined,
  select: (state: PlayerState) => Value,
): Value {
  return useStore(playback.store, (state) => select(holds(state, video) ? state : IDLE_PLAYER));
}

/** False on another screen, in the background and behind the passcode lock. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
