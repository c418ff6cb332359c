import type { Interest } from '@founder-video/contract';
import { create } from 'zustand';
import { applyChange, type StanceChange } from '@/utils/stance';
import { onSessionEnd } from './session';

export interface PendingChange {
  /** The startup as the person saw it when they acted. */
  row: Interest;
  change: StanceChange;
  madeAt: string;
}

/**
 * Changes that the server has yet to answer, oldest first. Screens draw them over the cached data,
 * so a refusal is undone by dropping it, and no fetch can overwrite one.
 */
export const usePendingChanges = create<{ pending: PendingChange[] }>(() => ({ pending: [] }));

/** The row as it will be once the server has taken the changes to it. */
export function withPending(row: Interest, pending: PendingChange[]): Interest {
  return pending
    .filter((entry) => entry.row.id === row.id)
    .reduce((before, { change, madeAt }) => applyChange(before, change, madeAt), row);
}

onSessionEnd(() => usePendingChanges.setState({ pending: [] }));
