import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import {
  enterPasscode,
  killApp,
  PASSCODE,
  phone,
  renderApp,
  saveSignIn,
  server,
} from './support/app';
import { press } from './support/controls';

const MINUTE = 60_000;
const BIOMETRICS = Platform.OS === 'ios' ? 'Touch ID' : 'biometrics';
const realNow = Date.now;
const realUptime = performance.now;

const isLocked = () => screen.queryByTestId('passcode-gate') !== null;
const openSettings = async () => renderApp({ as: await server.investor(), url: '/settings' });

async function type(passcode: string) {
  for (const digit of passcode) fireEvent.press(screen.getByLabelText(digit));
  await waitFor(() => expect(screen.queryByLabelText('6 of 6 digits entered') === null).toBe(true));
}

function moveClock(ms: number) {
  const offset = Date.now() + ms - realNow();
  Date.now = () => realNow() + offset;
}

function moveUptime(ms: number) {
  const offset = performance.now() + ms - realUptime();
  performance.now = () => realUptime() + offset;
}

/** `uptimeMs` is the time that the phone spent awake, whatever its clock was set to. */
async function leaveFor(clockMs: number, { state = 'background', uptimeMs = 0 } = {}) {
  const running = Date.now;
  const start = running();
  await act(async () => {
    Date.now = () => start;
    phone.setAppState(state);
    Date.now = () => start + clockMs;
    moveUptime(uptimeMs);
    phone.setAppState('active');
    Date.now = running;
  });
}

async function restart(options = {}) {
  killApp();
  await renderApp({ url: '/settings', locked: true, ...options });
}

afterEach(() => {
  Date.now = realNow;
  performance.now = realUptime;
});

test('it locks after more than five minutes in the background, and not before', async () => {
  await openSettings();
  await leaveFor(5 * MINUTE);
  expect(isLocked()).toBe(false);
  await leaveFor(60 * MINUTE, { state: 'inactive' });
  expect(isLocked()).toBe(false);

  await leaveFor(5 * MINUTE + 1);
  expect(isLocked()).toBe(true);
  expect(screen.queryByText('Display name')).toBeNull();
});

test('setting the clock back does not hide the time away', async () => {
  await openSettings();
  await leaveFor(-MINUTE);
  expect(isLocked()).toBe(true);

  await enterPasscode();
  await leaveFor(MINUTE, { uptimeMs: 60 * MINUTE });
  expect(isLocked()).toBe(true);
});

test('an open sheet steps aside for the lock and returns with its text', async () => {
  await openSettings();
  fireEvent.press(await screen.findByText('Display name'));
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Half a na');

  await leaveFor(6 * MINUTE);
  expect(screen.queryByText('Your name', { includeHiddenElements: true })).toBeNull();

  await enterPasscode();
  expect(await screen.findByDisplayValue('Half a na')).toBeTruthy();
});

test('the app is covered while it is away', async () => {
  await openSettings();
  await act(async () => phone.setAppState('background'));

  expect(screen.getByTestId('cover')).toBeTruthy();
  const { enableAppSwitcherProtectionAsync: blur, preventScreenCaptureAsync: blank } =
    ScreenCapture;
  expect(Platform.OS === 'ios' ? blur : blank).toHaveBeenCalled();
});

test('restarts clear neither the wrong tries nor the wait, which also stops biometrics', async () => {
  phone.biometrics.isEnrolled = true;
  await openSettings();
  const toggle = await screen.findByRole('switch', {
    name: `Unlock with ${BIOMETRICS}`,
    disabled: false,
  });
  fireEvent.press(toggle);
  await screen.findByRole('switch', { name: `Unlock with ${BIOMETRICS}`, checked: true });
  phone.biometrics.recognises = false;

  await restart();
  for (let tries = 0; tries < 4; tries++) await type('000000');
  await restart();
  await type('000000');
  await screen.findByText(/Too many wrong tries/);

  phone.biometrics.recognises = true;
  await restart();
  await type(PASSCODE);
  expect(screen.getByLabelText('1')).toBeDisabled();
  expect(isLocked()).toBe(true);

  moveUptime(MINUTE);
  await waitFor(() => expect(screen.getByLabelText('1')).toBeEnabled());
  await type('000000');
  await screen.findByText(/Too many wrong tries/);
});

test('the wait takes a minute wherever the clock is set, and is not served twice', async () => {
  await renderApp({ as: await server.investor(), url: '/settings', locked: true });
  await screen.findByText('Enter your passcode');
  for (let tries = 0; tries < 5; tries++) await type('000000');
  const countdown = (await screen.findByText(/Too many wrong tries/)).props.children;

  moveClock(60 * MINUTE);
  await waitFor(() => expect(screen.queryByText(countdown) === null).toBe(true));
  expect(screen.getByLabelText('1')).toBeDisabled();
  await restart();
  expect(await screen.findByLabelText('1')).toBeDisabled();

  moveClock(-24 * 60 * MINUTE);
  moveUptime(MINUTE);
  await waitFor(() => expect(JSON.parse(phone.keychain.get('lock')).lockedUntil).toBeNull());
  await restart();
  await type(PASSCODE);
  expect(isLocked()).toBe(false);
});

test('biometrics are offered at set-up, then unlock, with the passcode to fall back on', async () => {
  const prompt = jest.spyOn(LocalAuthentication, 'authenticateAsync');
  phone.biometrics.isEnrolled = true;
  await saveSignIn(await server.investor());
  phone.keychain.delete('lock');
  await renderApp({ url: '/settings', locked: true });
  await screen.findByText('Choose a passcode');
  await type(PASSCODE);
  await type(PASSCODE);
  await press(`Use ${BIOMETRICS}`);
  await screen.findByText('Display name');

  await restart();
  await screen.findByText('Display name');
  expect(prompt).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: true }));

  phone.biometrics.recognises = false;
  prompt.mockClear();
  await leaveFor(6 * MINUTE);
  await screen.findByRole('button', { name: `Unlock with ${BIOMETRICS}` });
  await waitFor(() => expect(prompt).toHaveBeenCalled());
  expect(isLocked()).toBe(true);
  await enterPasscode();
  // The prompt takes the focus from the app, which must not bring up another prompt.
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('"Forgot passcode" signs out and removes the passcode', async () => {
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/settings', locked: true });
  await press('Forgot passcode');
  await press('Sign out');

  await screen.findByText('Create account');
  await waitFor(() => expect([...phone.keychain.keys()]).toEqual([]));
  await waitFor(() => expect(investor.call('getMe')).rejects.toThrow('401'));
});

test('a reinstall leaves nothing of the old passcode in the keychain', async () => {
  await saveSignIn(await server.investor());
  phone.disk.clear();
  await renderApp();

  await screen.findByText('Create account');
  expect([...phone.keychain.keys()]).toEqual([]);
});

test('a damaged passcode record signs out rather than letting anyone choose a new one', async () => {
  await saveSignIn(await server.investor());
  phone.keychain.set('lock', '{"version":');
  await renderApp({ url: '/settings', locked: true });

  await screen.findByText('Create account');
  expect(isLocked()).toBe(false);
});
