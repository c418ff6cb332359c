import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SpeedSamples } from '@/utils/playback/quality';
import { onSessionEnd } from './session';

const ADDRESSES_KEPT = 200;
/** Someone who has seen every pitch would otherwise never have their link measured again. */
const FORGOTTEN_AFTER_MS = 12 * 60 * 60_000;

interface LinkState {
  samples: SpeedSamples;
  /** Videos that may come from the cache, whose speed says nothing about the link. */
  fetched: { address: string; atMs: number }[];
}

/** What playback has learnt about the network. Saved, so that a launch starts at the right quality. */
export const useLink = create<LinkState>()(
  persist((): LinkState => ({ samples: [], fetched: [] }), {
    name: 'link',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Answers whether this is the first time lately. */
export function noteFetch(address: string): boolean {
  const atMs = Date.now();
  const recent = useLink
    .getState()
    .fetched.filter((entry) => atMs - entry.atMs < FORGOTTEN_AFTER_MS);
  if (recent.some((entry) => entry.address === address)) return false;
  useLink.setState({ fetched: [...recent, { address, atMs }].slice(-ADDRESSES_KEPT) });
  return true;
}

// The addresses tell what someone watched.
onSessionEnd(() => useLink.setState({ fetched: [] }));
