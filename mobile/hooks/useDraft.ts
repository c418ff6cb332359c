import { useCallback } from 'react';
import { readDraft, saveDraft, useDraftStore } from '@/store/drafts';
import { useUser } from '@/store/session';

type SetDraft<Value> = (value: Value | ((current: Value) => Value)) => void;

/** Like `useState`, but kept on the phone for this account until it is cleared. */
export function useDraft<Value>(
  key: string,
  empty: Value,
): [value: Value, setValue: SetDraft<Value>, clear: () => void] {
  const accountId = useUser().id;
  const value = useDraftStore(() => readDraft<Value>(accountId, key)) ?? empty;

  const setValue = useCallback<SetDraft<Value>>(
    (change) => {
      const current = readDraft<Value>(accountId, key) ?? empty;
      const next = change instanceof Function ? change(current) : change;
      const isEmpty = JSON.stringify(next) === JSON.stringify(empty);
      saveDraft(accountId, key, isEmpty ? undefined : next);
    },
    [accountId, key, empty],
  );
  const clear = useCallback(() => saveDraft(accountId, key, undefined), [accountId, key]);

  return [value, setValue, clear];
}
