import type { AppStateStatus } from 'react-native';
import { useLock, type LocalLock } from '@/store/lock';
import { onSessionEnd, useSession } from '@/store/session';
import { hashPasscode, matchesHash } from './passcodeHash';
import { secureStorage } from './secureStorage';

export const PASSCODE_LENGTH = 6;
export const FREE_TRIES = 5;
const WAIT_MS = 60_000;
const AWAY_MS = 5 * 60_000;

/** How far a network time update may set the clock back. */
const CLOCK_SLACK_MS = 2_000;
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
  useLock.setState({ stage: 'setup', saved: null, waitEndsAt: 0 });
  await secureStorage.remove(KEY);
}

onSessionEnd(() => void forget());

/** Runs at launch, once the session is read. It rejects while the phone itself is locked. */
export async function restoreLock(): Promise<void> {
  if (!useSession.getState().user) return forget();
  const text = await secureStorage.get(KEY);
  const saved = text ? (JSON.parse(text) as LocalLock) : null;
  useLock.setState({ stage: saved ? 'locked' : 'setup', saved, leftAt: null });
  // Only the clock could say how long the app was closed, so an unfinished wait starts over.
  if (saved?.lockedUntil) startWait();
}

export async function setPasscode(passcode: string): Promise<void> {
  const passcodeHash = await hashPasscode(passcode);
  const biometricsEnabled = useLock.getState().saved?.biometricsEnabled ?? false;
  await save({ version: 1, passcodeHash, biometricsEnabled, ...NO_FAILURES });
}

export function setBiometricsEnabled(biometricsEnabled: boolean): Promise<void> {
  return change({ biometricsEnabled });
}

function startWait(): void {
  useLock.setState({ waitEndsAt: performance.now() + WAIT_MS });
}

export function remainingWaitMs(): number {
  return Math.max(0, useLock.getState().waitEndsAt - performance.now());
}

/** Spares the next launch a wait that is over. */
export async function noteWaitServed(): Promise<void> {
  if (remainingWaitMs() === 0) await change({ lockedUntil: null });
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
  if (!isRight && lockedUntil) startWait();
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
  const now = { clock: Date.now(), uptime: performance.now() };
  if (state === 'background') useLock.setState({ leftAt: leftAt ?? now });
  if (state !== 'active' || leftAt === null) return;

  // Uptime may stand still while the phone sleeps, so it serves only to catch a clock set back.
  const awayMs = now.clock - leftAt.clock;
  const wasSetBack = awayMs < now.uptime - leftAt.uptime - CLOCK_SLACK_MS;
  const mustLock = saved !== null && (awayMs > AWAY_MS || wasSetBack);
  useLock.setState({ leftAt: null, stage: mustLock ? 'locked' : stage });
}
