import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterPasscode, killApp, phone, renderApp, server } from './support/app';

const tabNames = () =>
  screen.getAllByRole('tab').map((tab) => tab.props['aria-label'] ?? tab.props.accessibilityLabel);

async function signInAs({ email, password }) {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('an investor gets the investor tabs', async () => {
  const app = await renderApp({ as: await server.investor(), url: '/' });
  await waitFor(() => expect(app.getPathname()).toBe('/discover'));
  expect(tabNames()).toEqual(['Discover', 'Feed', 'Messages', 'My interests', 'Settings']);
});

test('a link opened while signed out is shown after sign-in and the passcode', async () => {
  const investor = await server.investor();
  const app = await renderApp({ url: '/account/close' });
  await signInAs(investor);
  await enterPasscode();
  await waitFor(() => expect(app.getPathname()).toBe('/account/close'));
});

test('a refused token returns to Welcome and wipes the sign-in', async () => {
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/settings' });
  await investor.call('signOut');
  await screen.findByRole('button', { name: 'Create account' });
  await waitFor(() => expect([...phone.keychain.keys()]).toEqual([]));
});

test('an unreachable server signs nobody out, even at launch', async () => {
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/settings' });
  phone.setOnline(false);
  killApp();
  await renderApp({ url: '/settings' });
  await screen.findByText(investor.email);
});
