import type { RouteInput, RouteName } from '@founder-video/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

/** A call that waits to be sent. Its route's name is saved, so renaming one needs a migration. */
export type OutboxEntry<Name extends RouteName = RouteName> = {
  [N in Name]: {
    id: string;
    accountId: string;
    route: N;
    input: RouteInput<N>;
    createdAt: string;
    /** A newer entry with the same key takes this one's place. */
    replaces?: string;
    /** Why the server refused it, or null while it is pending. */
    refusal: string | null;
  };
}[Name];

interface Outbox {
  entries: OutboxEntry[];
}

export const useOutboxStore = create<Outbox>()(
  persist((): Outbox => ({ entries: [] }), savedAs('outbox', 1)),
);

let lastWrite: unknown;

export function changeOutbox(change: (entries: OutboxEntry[]) => OutboxEntry[]): void {
  lastWrite = useOutboxStore.setState(({ entries }) => ({ entries: change(entries) }));
}

/** Waits for the last change to reach the disk. If it cannot, sending is the way to keep it. */
export async function outboxSaved(): Promise<void> {
  // The store tells its subscribers before it starts the write.
  await Promise.resolve();
  await Promise.allSettled([lastWrite]);
}
