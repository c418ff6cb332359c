import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SpeedSamples } from '@/utils/playback/quality';
import { onSessionEnd } from './session';

const ADDRESSES_KEPT = 200;

interface LinkState {
  samples: SpeedSamples;
  /** Videos that may come from the cache, whose speed says nothing about the link. */
  fetched: string[];
}

/** What playback has learnt about the network. Saved, so that a launch starts at the right quality. */
export const useLink = create<LinkState>()(
  persist((): LinkState => ({ samples: [], fetched: [] }), {
    name: 'link',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Answers whether this is the first time. */
export function noteFetch(address: string): boolean {
  const { fetched } = useLink.getState();
  if (fetched.includes(address)) return false;
  useLink.setState({ fetched: [...fetched, address].slice(-ADDRESSES_KEPT) });
  return true;
}

// The addresses tell what someone watched.
onSessionEnd(() => useLink.setState({ fetched: [] }));
