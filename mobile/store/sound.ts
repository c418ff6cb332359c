import { create } from 'zustand';
import { onSessionEnd } from './session';

/** Discover's sound. Never saved, so that every launch starts muted. */
export const useSound = create(() => ({ muted: true }));

export function toggleSound(): void {
  useSound.setState(({ muted }) => ({ muted: !muted }));
}

onSessionEnd(() => useSound.setState({ muted: true }));
