import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsLocked } from '@/store/lock';

/** Whether the app is in front, unlocked and taking input. */
export function useIsForeground(): boolean {
  const isLocked = useIsLocked();
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused()) && !isLocked;
}
