import type { Thread } from '@founder-video/contract';
import { create } from 'zustand';

/** The thread in front, which more than one route can show. */
export const useOpenThread = create<{ thread: Pick<Thread, 'id' | 'startupId'> | null }>(() => ({
  thread: null,
}));
