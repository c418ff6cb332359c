import type { Me, SignedIn } from '@founder-video/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { create } from 'zustand';
import { secureStorage } from '@/services/secureStorage';
import { noteSignInEnded } from './endedSignIns';

type Session = SignedIn | { token: null; user: null };

const TOKEN_KEY = 'token';
const USER_KEY = 'user';
const SIGNED_OUT: Session = { token: null, user: null };

export const useSession = create<Session>(() => SIGNED_OUT);

/** The user is saved beside the token, so that the app opens without the server. */
export async function restoreSession(): Promise<void> {
  const [token, saved] = await Promise.all([
    secureStorage.get(TOKEN_KEY),
    AsyncStorage.getItem(USER_KEY),
  ]);
  const user = saved && (JSON.parse(saved) as { user: Me }).user;
  useSession.setState(token && user ? { token, user } : SIGNED_OUT, true);
}

function saveUser(user: Me): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify({ version: 1, user }));
}

export async function startSession({ token, user }: SignedIn): Promise<void> {
  const before = useSession.getState();
  // An emailed link or an invitation can be opened while someone else is signed in.
  const ending = before.user && before.user.id !== user.id ? endSession() : undefined;
  useSession.setState({ token, user }, true);
  if (before.token && before.token !== token) noteSignInEnded(before.token);
  await ending;
  await Promise.all([secureStorage.set(TOKEN_KEY, token), saveUser(user)]);
}

export function setUser(user: Me): void {
  const { token, user: current } = useSession.getState();
  if (!token || current.id !== user.id) return;
  useSession.setState({ token, user }, true);
  void saveUser(user);
}

/** Forgets the sign-in on this phone. The outbox and drafts wait for the same account. */
export async function endSession(): Promise<void> {
  // The token goes before the passcode does, so an app killed in between cannot reopen unlocked.
  const removal = Promise.all([secureStorage.remove(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
  useSession.setState(SIGNED_OUT, true);
  await removal;
}

export function onSessionEnd(listener: (user: Me) => void): () => void {
  return useSession.subscribe((now, before) => {
    if (before.user && !now.user) listener(before.user);
  });
}

/** The signed-in user, for screens behind the sign-in guard. */
export function useUser(): Me {
  const current = useSession((session) => session.user);
  // A screen may draw once more between sign-out and its removal.
  const [first] = useState(current);
  const user = current ?? first;
  if (!user) throw new Error('useUser was called on a screen that needs no sign-in.');
  return user;
}
