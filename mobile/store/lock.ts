import { create } from 'zustand';
import type { PasscodeHash } from '@/services/passcodeHash';
import { useSession } from './session';

/** Kept in the keychain and never sent anywhere. */
export interface LocalLock {
  version: 1;
  passcodeHash: PasscodeHash;
  biometricsEnabled: boolean;
  failedAttempts: number;
  /** Milliseconds since 1970, and null once the wait has been served. */
  lockedUntil: number | null;
}

interface LockState {
  stage: 'setup' | 'locked' | 'open';
  saved: LocalLock | null;
  /** By `performance.now()`, which setting the phone's clock does not move. */
  waitEndsAt: number;
  /** When the app went to the background, by both clocks, while it is there. */
  leftAt: { clock: number; uptime: number } | null;
}

export const useLock = create<LockState>(() => ({
  stage: 'setup',
  saved: null,
  waitEndsAt: 0,
  leftAt: null,
}));

/** True while a passcode screen hides the app: nothing may play, open or count as seen. */
export function useIsLocked(): boolean {
  const isSignedIn = useSession((session) => session.user !== null);
  return useLock((lock) => lock.stage !== 'open') && isSignedIn;
}

/** True in the background, so that the first frame on return shows nothing before the lock does. */
export function useIsCovered(): boolean {
  const isSignedIn = useSession((session) => session.user !== null);
  return useLock((lock) => lock.leftAt !== null) && isSignedIn;
}
