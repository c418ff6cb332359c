// What only a phone would show if it were wrong, pinned by what the app asks of the platform.
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { players, VideoView } from 'expo-video';
import { randomUUID } from 'node:crypto';
import { KeyboardAvoidingView } from 'react-native';
import config from '@/app.config';
import { notifications } from '@/services/notifications';
import { hashPasscode, matchesHash } from '@/services/passcodeHash';
import { secureStorage } from '@/services/secureStorage';
import { serverUrl } from '@/services/serverAddress';
import { signOut } from '@/services/signOut';
import { phone, renderApp, server } from './support/app';

afterEach(() => jest.restoreAllMocks());

test('Android makes no backup of the app or its secrets', () => {
  expect(config.android.allowBackup).toBe(false);
  expect(config.plugins).toContainEqual(['expo-secure-store', { configureAndroidBackup: false }]);
});

test('secrets are kept for this device only', async () => {
  const write = jest.spyOn(SecureStore, 'setItemAsync');
  await secureStorage.set('token', 'secret');
  const keychainAccessible = SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  expect(write.mock.calls).toEqual([['token', 'secret', { keychainAccessible }]]);
});

test('a passcode is salted afresh and stretched, and only it matches', async () => {
  const [first, second] = [await hashPasscode('135790'), await hashPasscode('135790')];
  expect(first.hash).not.toBe(second.hash);
  expect(first.rounds).toBeGreaterThanOrEqual(5000);
  expect(await matchesHash('135790', first)).toBe(true);
  expect(await matchesHash('135791', first)).toBe(false);
});

test('the check for a connection asks our server, and no other host', async () => {
  await renderApp();
  const fetched = jest.spyOn(globalThis, 'fetch');
  phone.setOnline(false);
  phone.setOnline(true);
  await waitFor(() => expect(fetched).toHaveBeenCalled());
  expect(new Set(fetched.mock.calls.map(([url]) => url))).toEqual(
    new Set([`${serverUrl}/api/health`]),
  );
});

test('videos are cached, buffer little, and draw on surfaces that may overlap', async () => {
  await renderApp({ as: await server.investor() });
  const playing = () => [...players].find((player) => player.playing);
  await waitFor(() => expect(playing()?.source).toMatchObject({ useCaching: true }));
  expect(playing().bufferOptions.preferredForwardBufferDuration).toBeLessThanOrEqual(20);
  for (const { props } of screen.UNSAFE_getAllByType(VideoView)) {
    expect(props.surfaceType).toBe('textureView');
  }
});

test('a field is padded clear of the keyboard on both platforms', async () => {
  await renderApp({ url: '/sign-in' });
  let holder = await screen.findByLabelText('Password');
  while (holder && holder.type !== KeyboardAvoidingView) holder = holder.parent;
  expect(holder?.props.behavior).toBe('padding');
});

test("signing out clears the account's notifications from the phone", async () => {
  await renderApp({ as: await server.investor(), url: '/settings' });
  await notifications.show({ kind: 'newMessage', subjectId: randomUUID() });
  expect(phone.notifications.shown).toHaveLength(1);
  await signOut({ keepUnsent: false });
  expect(phone.notifications.shown).toEqual([]);
});
