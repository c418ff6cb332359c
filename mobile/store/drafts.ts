import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

interface Drafts {
  byAccount: Record<string, Record<string, unknown>>;
}

export const useDraftStore = create<Drafts>()(
  persist((): Drafts => ({ byAccount: {} }), savedAs('drafts', 1)),
);

export function readDraft<Value>(accountId: string, key: string): Value | undefined {
  return useDraftStore.getState().byAccount[accountId]?.[key] as Value | undefined;
}

/** Saving `undefined` removes the draft. */
export function saveDraft(accountId: string, key: string, value: unknown): void {
  useDraftStore.setState(({ byAccount }) => {
    const { [key]: _previous, ...others } = byAccount[accountId] ?? {};
    const drafts = value === undefined ? others : { ...others, [key]: value };
    return { byAccount: { ...byAccount, [accountId]: drafts } };
  });
}

export function discardDrafts(accountId: string): void {
  useDraftStore.setState(({ byAccount: { [accountId]: _discarded, ...byAccount } }) => ({
    byAccount,
  }));
}
