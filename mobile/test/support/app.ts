import type { Role } from '@founder-video/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { stores } from 'zustand';
import { queryClient } from '@/services/queryClient';
import { secureStorage } from '@/services/secureStorage';
import { phone } from './phone';
import { remoteServer, type Person } from './remoteServer';
import { PASSCODE, savedSignIn } from './savedSignIn';

export { PASSCODE, phone };
export const server = remoteServer(globalThis.outside.serverUrl);

const APP_FOLDER = path.join(__dirname, '../../app');

const running: { unmount: () => void }[] = [];

configure({ asyncUtilTimeout: 30_000 });

// The server starts while the test file's other imports load.
const serverReady = globalThis.outside.serverUrl();
beforeAll(() => serverReady);

beforeEach(() => {
  // Answers from a real server arrive when they arrive, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  killApp();
  phone.reset();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  await server.clearFaults();
});

/** Ends the app without warning: its memory is lost, and only what it had saved remains. */
export function killApp() {
  const saved = [phone.disk, phone.keychain].map((storage) => [storage, [...storage]] as const);
  // The library's own `cleanup` would unmount a moment later, inside the next launch.
  for (const app of running.splice(0)) app.unmount();
  // Otherwise the emptied cache would be saved, a moment later, over what the app left behind.
  for (const cache of [queryClient.getQueryCache(), queryClient.getMutationCache()]) {
    cache.listeners.clear();
  }
  queryClient.clear();
  for (const store of stores) store.setState(store.getInitialState(), true);
  for (const [storage, entries] of saved) {
    storage.clear();
    for (const [key, value] of entries) storage.set(key, value);
  }
}

export async function saveSignIn(person: Person) {
  const { values, secrets } = savedSignIn(person);
  for (const [key, value] of Object.entries(values)) phone.disk.set(key, value);
  for (const [key, value] of Object.entries(secrets)) await secureStorage.set(key, value);
}

/** Unlocks the app, or chooses the passcode after a sign-in. */
export async function enterPasscode() {
  const gate = within(await screen.findByTestId('passcode-gate'));
  const type = () => [...PASSCODE].forEach((digit) => fireEvent.press(gate.getByLabelText(digit)));
  if (gate.queryByText('Choose a passcode')) {
    type();
    await gate.findByLabelText('0 of 6 digits entered');
  }
  type();
  await waitFor(() => expect(screen.queryByTestId('passcode-gate') === null).toBe(true));
}

/** Signs in from Welcome, and chooses the passcode. */
export async function signInAs({ email, password }) {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await enterPasscode();
}

interface Launch {
  /** A person, or a role's demo account. Without it the app starts from what the phone has saved. */
  as?: Person | Role;
  url?: string;
  /** Stays on the passcode screen instead of unlocking. */
  locked?: boolean;
}

/** Launches the whole app. */
export async function renderApp({ as, url = '/', locked }: Launch = {}) {
  const person = typeof as === 'string' ? await server.demo(as) : as;
  if (person) await saveSignIn(person);
  for (const { persist } of stores) {
    if (persist && !persist.getOptions().skipHydration) await persist.rehydrate();
  }
  const app = renderRouter(APP_FOLDER, { initialUrl: url });
  running.push(app);
  await act(async () => {});
  if (phone.disk.has('user') && !locked) await enterPasscode();
  return Object.assign(app, { person });
}
