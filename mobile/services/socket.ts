import { WATCH_UPDATE, type ServerEvent, type ServerEventName } from '@founder-video/contract';
import { createNanoEvents } from 'nanoevents';
import { io } from 'socket.io-client';
import { createStore } from 'zustand';
import { catchUp, recheckSaved } from './catchUp';
import { noteServerAnswered, noteServerSilent, onChanceToReconnect, onLinkLost } from './network';
import { refreshRoute } from './routeCache';
import { serverUrl } from './serverAddress';
import { catchUpLongThreads } from './threadHistory';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;
/** Long enough for the first screen, and its video, to have loaded. */
const RECHECK_DELAY_MS = 5_000;

const events = createNanoEvents();

/** Listeners outlive connections and sign-ins. Returns the function that removes this one. */
export const onServerEvent = <N extends ServerEventName>(
  name: N,
  listener: (payload: ServerEvent<N>) => void,
): (() => void) => events.on(name, listener);

export const onConnected = (listener: () => void): (() => void) => events.on('connect', listener);

const watchedUpdate = createStore<string | null>(() => null);

/** Asks for one update's `comment:new` events until the returned function is called. */
export function watchUpdate(id: string): () => void {
  watchedUpdate.setState(id, true);
  return () => watchedUpdate.setState((watched) => (watched === id ? null : watched), true);
}

/** Keeps a socket open for this sign-in until the returned function is called. */
export function startSocket(token: string): () => void {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: LONGEST_RETRY_MS,
  });
  let rejections = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let recheckTimer: typeof retryTimer;

  function reconnectNow(): void {
    clearTimeout(retryTimer);
    // Disconnecting first cuts short the wait that socket.io's own backoff is in.
    if (!socket.connected) socket.disconnect().connect();
  }

  /** socket.io stays away once the server has turned it away, though the cause may pass. */
  function handleRejection(): void {
    // If the sign-in has ended, this call's 401 signs the app out.
    void refreshRoute('getMe');
    clearTimeout(retryTimer);
    const delay = Math.min(FIRST_RETRY_MS * 2 ** rejections++, LONGEST_RETRY_MS);
    retryTimer = setTimeout(reconnectNow, delay);
  }

  const sayWatched = () => socket.connected && socket.emit(WATCH_UPDATE, watchedUpdate.getState());
  const stopWatchingUpdate = watchedUpdate.subscribe(sayWatched);

  socket.onAny((name: ServerEventName, payload: unknown) => events.emit(name, payload));
  socket.on('connect', () => {
    rejections = 0;
    noteServerAnswered();
    sayWatched();
    catchUp();
    events.emit('connect');
    clearTimeout(recheckTimer);
    recheckTimer = setTimeout(() => recheckSaved(() => !socket.connected), RECHECK_DELAY_MS);
  });
  socket.on('connect_error', () => {
    if (!socket.active) handleRejection();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') handleRejection();
    else if (socket.active) noteServerSilent();
  });
  const stopWatchingNetwork = onChanceToReconnect(() => {
    // A socket that died in the background may look connected. Other screens refetch by themselves.
    if (socket.connected) catchUpLongThreads();
    else reconnectNow();
  });
  // Left alone, a socket that died with the link would look connected until its ping is overdue.
  const stopWatchingLink = onLinkLost(() => socket.disconnect());

  return () => {
    clearTimeout(retryTimer);
    clearTimeout(recheckTimer);
    stopWatchingNetwork();
    stopWatchingLink();
    stopWatchingUpdate();
    socket.disconnect();
  };
}
