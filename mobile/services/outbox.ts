import type { RouteInput, RouteName, RouteOutput } from '@founder-video/contract';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createNanoEvents } from 'nanoevents';
import { changeOutbox, outboxSaved, useOutboxStore, type OutboxEntry } from '@/store/outbox';
import { useSession } from '@/store/session';
import { api } from './api';
import { ApiError, isTemporary, messageOf } from './apiError';
import { onChanceToReconnect } from './network';

export type { OutboxEntry };

const RETRY_STEP_MS = 250;
const LONGEST_RETRY_MS = 30_000;
/** An entry that breaks the server again and again must not hold up the others for ever. */
const MAX_SERVER_ERRORS = 12;

const NO_TRIES = { failures: 0, serverErrors: 0 };

const deliveries = createNanoEvents();
const refusals = createNanoEvents();

/** Hears of a delivery just before the entry leaves, so that a list never misses it for a frame. */
export const onDelivered = <N extends RouteName>(
  route: N,
  listener: (answer: RouteOutput<N>, entry: OutboxEntry<N>) => void,
): (() => void) => deliveries.on(route, listener);

export const onRefused = <N extends RouteName>(
  route: N,
  listener: (error: ApiError, entry: OutboxEntry<N>) => void,
): (() => void) => refusals.on(route, listener);

/**
 * Sends a call now or when the server is next in reach, after everything queued before it. The
 * route must be safe to repeat: a PUT, a DELETE, or a POST that carries a `clientId`.
 */
export function enqueue<N extends RouteName>(
  route: N,
  input: RouteInput<N>,
  { replaces }: { replaces?: string } = {},
): void {
  const accountId = useSession.getState().user?.id;
  if (!accountId) return;
  const createdAt = new Date().toISOString();
  const entry = { id: randomUUID(), accountId, route, input, createdAt, replaces, refusal: null };
  const isReplaced = (other: OutboxEntry) =>
    replaces !== undefined && other.accountId === accountId && other.replaces === replaces;
  changeOutbox((entries) => [
    ...entries.filter((other) => !isReplaced(other)),
    entry as OutboxEntry,
  ]);
}

function setRefusal(id: string, refusal: string | null): void {
  changeOutbox((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry)),
  );
}

export function retryEntry(id: string): void {
  setRefusal(id, null);
}

export function discardEntry(id: string): void {
  changeOutbox((entries) => entries.filter((entry) => entry.id !== id));
}

/** Sends the account's entries one at a time, oldest first, until the returned function is called. */
export function startOutbox(accountId: string): () => void {
  let isStopped = false;
  let isSending = false;
  // Retrying makes a new object of an entry, and so gives it a fresh count.
  let tries: { entry?: OutboxEntry; failures: number; serverErrors: number } = NO_TRIES;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isRunning = () => !isStopped && useSession.getState().user?.id === accountId;
  const nextEntry = () =>
    useOutboxStore
      .getState()
      .entries.find((entry) => entry.accountId === accountId && entry.refusal === null);

  /** Answers whether the entry is settled, or has to be tried again. */
  async function send(entry: OutboxEntry): Promise<boolean> {
    let answer: unknown;
    try {
      answer = await api(entry.route, entry.input);
    } catch (error) {
      // After a 401 the entry waits for its account to sign in again.
      if (!isRunning()) return false;
      if (error instanceof ApiError && error.status === 500) tries.serverErrors += 1;
      if (isTemporary(error) && tries.serverErrors < MAX_SERVER_ERRORS) return false;
      setRefusal(entry.id, messageOf(error));
      refusals.emit(entry.route, error, entry);
      return true;
    }
    if (!isRunning()) return false;
    try {
      deliveries.emit(entry.route, answer, entry);
    } finally {
      discardEntry(entry.id);
    }
    return true;
  }

  async function sendNext(): Promise<void> {
    const entry = nextEntry();
    if (!entry || isSending || retryTimer || !isRunning() || !onlineManager.isOnline()) return;
    isSending = true;
    try {
      await outboxSaved();
      if (!isRunning() || nextEntry()?.id !== entry.id) return;
      if (tries.entry !== entry) tries = { ...NO_TRIES, entry };
      if (!(await send(entry)) && isRunning()) {
        // The first retry is immediate, since a stale connection is the usual cause.
        const delay = Math.min(RETRY_STEP_MS * (2 ** tries.failures++ - 1), LONGEST_RETRY_MS);
        retryTimer = setTimeout(retryNow, delay);
      }
    } finally {
      isSending = false;
      void sendNext();
    }
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNext();
  }

  const stopWatchingEntries = useOutboxStore.subscribe(() => void sendNext());
  const stopWatchingNetwork = onChanceToReconnect(retryNow);
  void sendNext();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    stopWatchingEntries();
    stopWatchingNetwork();
  };
}
