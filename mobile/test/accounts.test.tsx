import { WORDING } from '@founder-video/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { enterPasscode, phone, renderApp, server } from './support/app';
import { pickBirthDate, press } from './support/controls';

test('sign-up takes the birth date from the phone’s picker and stops a 17-year-old', async () => {
  const email = `${randomUUID()}@example.test`;
  await renderApp({ url: '/sign-up' });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press(/^Country/);
  fireEvent.changeText(await screen.findByLabelText('Search countries'), 'uk');
  await press('United Kingdom');

  await pickBirthDate(new Date(new Date().getFullYear() - 17, 0, 1));
  await press('Create account');
  await screen.findByText(WORDING.underAge);

  await pickBirthDate(new Date(1965, 2, 9, 0, 5));
  await press('Create account');
  await enterPasscode();
  expect(
    await server.sql(`select birth_date::text, country from users where email = '${email}'`),
  ).toEqual([{ birth_date: '1965-03-09', country: 'GB' }]);
});

test('signing out warns about a draft, and can be called off', async () => {
  const investor = await server.investor();
  phone.disk.set(
    'drafts',
    JSON.stringify({ version: 1, state: { byAccount: { [investor.id]: { note: 'Unsent' } } } }),
  );
  await renderApp({ as: investor, url: '/settings' });

  await press('Sign out');
  await screen.findByText(/Signing out discards them/);
  await press('Cancel');
  await waitFor(() => expect(screen.queryByText('Sign out?') === null).toBe(true));
  expect(phone.disk.get('drafts')).toContain('Unsent');

  await press('Sign out');
  await press('Discard and sign out');
  await screen.findByText('Create account');
  await waitFor(() => expect(phone.disk.get('drafts')).not.toContain('Unsent'));
});

test('the data download goes to the share sheet, and leaves the phone at sign-out', async () => {
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/settings' });
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(await file.text()).toContain(investor.email);

  await press('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Create account');
  expect(file.exists).toBe(false);
});
