import { create } from 'zustand';

export const useLock = create<{ locked: boolean }>(() => ({ locked: false }));

/** True while the passcode screen hides the app: nothing may play or open above it. */
export function useIsLocked(): boolean {
  return useLock((state) => state.locked);
}
