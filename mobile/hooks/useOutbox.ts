import type { RouteName } from '@founder-video/contract';
import { useShallow } from 'zustand/react/shallow';
import { useDraftStore } from '@/store/drafts';
import { useOutboxStore, type OutboxEntry } from '@/store/outbox';
import { useUser } from '@/store/session';

/** This account's unsent calls to the given routes, oldest first. */
export function useOutbox<N extends RouteName>(...names: N[]): OutboxEntry<N>[] {
  const accountId = useUser().id;
  const isWanted = (entry: OutboxEntry) =>
    entry.accountId === accountId && names.includes(entry.route as N);
  return useOutboxStore(useShallow(({ entries }) => entries.filter(isWanted) as OutboxEntry<N>[]));
}

/** Whether signing out would discard something that this account wrote. */
export function useHasUnsent(): boolean {
  const accountId = useUser().id;
  const hasEntries = useOutboxStore(({ entries }) =>
    entries.some((entry) => entry.accountId === accountId),
  );
  const hasDrafts = useDraftStore(
    ({ byAccount }) => Object.keys(byAccount[accountId] ?? {}).length > 0,
  );
  return hasEntries || hasDrafts;
}
