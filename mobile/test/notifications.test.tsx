import { WORDING } from '@founder-video/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { randomUUID } from 'node:crypto';
import { api } from '@/services/api';
import { enterPasscode, killApp, phone, renderApp, saveSignIn, server } from './support/app';

test('with permission denied the toggles stay, under a note that leads to system settings', async () => {
  phone.notifications.areAllowed = false;
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/settings' });
  await screen.findByText(WORDING.notificationsOff);

  fireEvent.press(await screen.findByRole('switch', { name: 'Product news', checked: false }));
  await waitFor(async () =>
    expect((await investor.call('getNotificationPrefs')).productNews).toBe(true),
  );

  fireEvent.press(screen.getByText('Turn on'));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  await act(async () => phone.setAppState('background'));
  phone.notifications.areAllowed = true;
  await act(async () => phone.setAppState('active'));
  await waitFor(() => expect(screen.queryByText(WORDING.notificationsOff) === null).toBe(true));
});

test('permission is asked for once the passcode is chosen', async () => {
  Object.assign(phone.notifications, { areAllowed: false, willAnswer: true });
  await saveSignIn(await server.investor());
  phone.keychain.delete('lock');
  await renderApp({ url: '/settings', locked: true });
  await screen.findByText('Choose a passcode');
  expect(phone.notifications.areAllowed).toBe(false);

  await enterPasscode();
  await waitFor(() => expect(phone.notifications.areAllowed).toBe(true));
});

test('a push names nobody, and a tap opens its subject only after the passcode', async () => {
  const startup = await server.startup({ name: 'Quietloom' });
  const [founder, investor] = [await server.founderOf(startup), await server.investor()];
  await investor.call('follow', { params: { id: startup.id } });
  await renderApp({ as: investor, url: '/settings' });

  // A push is not kept for later, so updates are posted until the socket is there to hear one.
  await waitFor(
    async () => {
      await founder.call('postUpdate', {
        body: { clientId: randomUUID(), text: 'We shipped.', uploadIds: [] },
      });
      await server.pushes();
      expect(phone.notifications.shown).not.toEqual([]);
    },
    { interval: 500 },
  );
  const [notification] = phone.notifications.shown;
  expect(notification.content.body).toBe('A startup you follow posted an update.');
  expect(JSON.stringify(notification)).not.toMatch(/Quietloom|shipped/);

  killApp();
  phone.notifications.tap(notification);
  const app = await renderApp({ url: '/settings', locked: true });
  await screen.findByText('Enter your passcode');
  expect(app.getPathname()).toBe('/settings');

  await enterPasscode();
  await waitFor(() =>
    expect(app.getPathname()).toBe(`/update/${notification.content.data.subjectId}`),
  );
  expect(await screen.findByText('We shipped.')).toBeTruthy();
});

test('the app registers a push token, and again after a sign-out elsewhere has dropped it', async () => {
  const investor = await server.investor();
  const pushToken = async () => (await investor.call('exportData')).notifications.pushToken;
  await renderApp({ as: investor, url: '/settings' });
  await waitFor(async () => expect(await pushToken()).toMatch(/^socket:/));

  const { token } = await server.call('signIn', { body: investor });
  await api('signOut', undefined, { token });
  expect(await pushToken()).toBeNull();
  await server.dropSockets();
  await waitFor(async () => expect(await pushToken()).toMatch(/^socket:/));
});
