import { AppState } from 'react-native';
import { useDraftStore } from '@/store/drafts';
import { useEndedSignIns } from '@/store/endedSignIns';
import { useOutboxStore } from '@/store/outbox';
import { useReturnPath } from '@/store/returnPath';
import { endSession, restoreSession } from '@/store/session';
import { restoreLock } from './lock';

const SAVED_STORES = [useOutboxStore, useDraftStore, useReturnPath, useEndedSignIns];

function whenActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function restoreSessionOnceUnlocked(): Promise<void> {
  const wasActive = AppState.currentState === 'active';
  try {
    await restoreSession();
    await restoreLock();
  } catch {
    // In front, the phone is unlocked, so the saved sign-in is damaged. Behind, it is merely locked.
    if (wasActive) return endSession();
    if (AppState.currentState !== 'active') await whenActive();
    await restoreSessionOnceUnlocked();
  }
}

/** Reads back everything that the first screen depends on. It needs no network. */
export async function restoreSavedState(): Promise<void> {
  await Promise.all([
    restoreSessionOnceUnlocked(),
    ...SAVED_STORES.map((store) => store.persist.rehydrate()),
  ]);
}
