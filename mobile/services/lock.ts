import type { AppStateStatus } from 'react-native';
import { useLock, type LocalLock } from '@/store/lock';
import { onSessionEnd, useSession } from '@/store/session';
import { hashPasscode, matchesHash } from './passcodeHash';
import { secureStorage } from './secureStorage';

export const PASSCODE_LENGTH = 6;
export const FREE_TRIES = 5;
const WAIT_MS = 60_000;
const AWAY_MS = 5 * 60_000;

const KEY = 'lock';
const NO_FAILURES = { failedAttempts: 0, lockedUntil: null };

async function save(saved: LocalLock): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  await secureStorage.set(KEY, JSON.stringify(saved));
  // A sign-out during the write must not hand this passcode to the next account.
  if (useSession.getState().user?.id === user.id) useLock.setState({ saved });
}

async function change(changes: Partial<LocalLock>): Promise<void> {
  const { saved } = useLock.getState();
  if (saved) await save({ ...saved, ...changes });
}

async function forget(): Promise<void> {
  useLock.setState({ stage: 'setup', saved: null });
  await secureStorage.remove(KEY);
}

onSessionEnd(() => void forget());

/** Runs at launch, once the session is read. It rejects while the phone itself is locked. */
export async function restoreLock(): Promise<void> {
  if (!useSession.getState().user) return forget();
  const text = await secureStorage.get(KEY);
  const saved = text ? (JSON.parse(text) as LocalLock) : null;
  useLock.setState({ stage: saved ? 'locked' : 'setup', saved, leftAt: null });
}

export async function setPasscode(passcode: string): Promise<void> {
  const passcodeHash = await hashPasscode(passcode);
  const biometricsEnabled = useLock.getState().saved?.biometricsEnabled ?? false;
  await save({ version: 1, passcodeHash, biometricsEnabled, ...NO_FAILURES });
}

export function setBiometricsEnabled(biometricsEnabled: boolean): Promise<void> {
  return change({ biometricsEnabled });
}

export function remainingWaitMs(): number {
  const { saved } = useLock.getState();
  const remaining = Math.max(0, (saved?.lockedUntil ?? 0) - Date.now());
  // A clock that was set back would otherwise turn the minute into hours.
  if (remaining > WAIT_MS) void change({ lockedUntil: Date.now() + WAIT_MS });
  return Math.min(remaining, WAIT_MS);
}

/** From the fifth wrong try on, each one starts a new wait. */
export async function checkPasscode(passcode: string): Promise<boolean> {
  const { saved } = useLock.getState();
  if (!saved || remainingWaitMs() > 0) return false;

  const isRight = await matchesHash(passcode, saved.passcodeHash);
  const failedAttempts = saved.failedAttempts + 1;
  const lockedUntil = failedAttempts >= FREE_TRIES ? Date.now() + WAIT_MS : null;
  // Saved before the answer shows, so that killing the app does not undo a wrong try.
  await change(isRight ? NO_FAILURES : { failedAttempts, lockedUntil });
  return isRight;
}

export function unlock(): void {
  const { saved } = useLock.getState();
  if (!saved) return;
  useLock.setState({ stage: 'open' });
  if (saved.failedAttempts > 0) void change(NO_FAILURES);
}

/** Only `background` starts the clock: a Face ID prompt makes the app `inactive`. */
export function noteAppState(state: AppStateStatus): void {
  const { leftAt, saved, stage } = useLock.getState();
  if (state === 'background')
    useLock.setState({ leftAt: leftAt ?? { date: Date.now(), uptime: performance.now() } });
  if (state !== 'active' || leftAt === null) return;

  // Both clocks are asked: the phone's can be set back, and the app's may stop while it sleeps.
  const awayMs = [Date.now() - leftAt.date, performance.now() - leftAt.uptime];
  const mustLock = saved !== null && awayMs.some((ms) => ms > AWAY_MS || ms < 0);
  useLock.setState({ leftAt: null, stage: mustLock ? 'locked' : stage });
}
