import { LIMITS, WORDING } from '@founder-video/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform, Share } from 'react-native';
import { killApp, phone, renderApp, server } from './support/app';
import { press } from './support/controls';

const at = ({ id }, body?) => ({ params: { id }, body });
const expectHeld = (investor, startup, held) =>
  waitFor(async () =>
    expect((await investor.call('getStartup', at(startup))).mine).toMatchObject(held),
  );

test('a profile shows every section, and takes a follow, a rating and an interest', async () => {
  const [startup, investor] = [await server.startup({ name: 'Birch' }), await server.investor()];
  await renderApp({ as: investor, url: `/startups/${startup.id}` });
  for (const text of ['Twelve pilots.', 'First pilot', 'CEO', 'Is it real?', WORDING.disclaimer]) {
    expect(await screen.findByText(text)).toBeTruthy();
  }

  await server.addFault({ fault: 500, match: 'PUT .*/follow', times: 1 });
  await press('Follow');
  expect(screen.getByRole('button', { name: 'Following' })).toBeTruthy();
  await screen.findByText(/^Couldn't follow Birch\./);
  await screen.findByRole('button', { name: 'Follow' });

  await press('4 stars', 'radio');
  await press("I'd fund this");
  await press('Very interested', 'radio');
  await press('Save');
  await expectHeld(investor, startup, { following: false, stars: 4, level: 'very_interested' });

  // The server carries this one out, so the app must end up showing it despite the error.
  await server.addFault({ fault: 'drop-answer', match: 'PUT .*/rating' });
  await press('2 stars', 'radio');
  await screen.findByText(/^Couldn't save your rating of Birch\./);
  await screen.findByRole('radio', { name: '2 stars', checked: true });

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  expect(share.mock.calls[0][0][Platform.OS === 'ios' ? 'url' : 'message']).toMatch(
    new RegExp(`^http.*/startups/${startup.id}$`),
  );
});

test('offline after a restart, My interests shows what was saved, and a note waits to be sent', async () => {
  const [startup, investor] = [await server.startup({ name: 'Cedar' }), await server.investor()];
  await investor.call('follow', at(startup));
  await investor.call('signalInterest', at(startup, { level: 'curious' }));
  await renderApp({ as: investor, url: '/interests' });
  await screen.findByRole('link', { name: /^Cedar/ });
  await waitFor(() => expect(phone.disk.get('cache')).toContain('listFunding'));

  killApp();
  phone.setOnline(false);
  await renderApp({ url: '/interests' });
  await screen.findByText(WORDING.offline);
  await press("I'd fund this", 'tab');
  await screen.findByRole('link', { name: /^Cedar, .*Curious/ });
  await press('Edit Cedar');
  fireEvent.changeText(await screen.findByLabelText('Private note'), 'Ask about margins ');
  await screen.findByRole('link', {
    name: /, Ask about margins$/,
    includeHiddenElements: true,
  });
  expect(
    screen.getByDisplayValue('Ask about margins ', { normalizer: (text) => text }),
  ).toBeTruthy();
  await waitFor(() => expect(phone.disk.get('outbox')).toContain('Ask about margins'));
  await waitFor(() => expect(phone.disk.get('cache')).toContain('Ask about margins'));

  killApp();
  await renderApp({ url: '/interests' });
  await screen.findByRole('link', { name: /, Ask about margins$/ });
  act(() => phone.setOnline(true));
  await expectHeld(investor, startup, { note: 'Ask about margins' });
});

test('a note that is too long is kept until it is shortened, and saved when its sheet goes', async () => {
  const [startup, investor] = [await server.startup(), await server.investor()];
  const [url, tooLong] = [`/startups/${startup.id}`, 'a'.repeat(LIMITS.note + 1)];
  await renderApp({ as: investor, url });
  await press('Add a private note');
  fireEvent.changeText(await screen.findByLabelText('Private note'), tooLong);
  await screen.findByText(/at most 2,000 characters/);
  await waitFor(() => expect(phone.disk.get('drafts')).toContain(tooLong));

  killApp();
  await renderApp({ url });
  await press('Add a private note');
  fireEvent.changeText(await screen.findByDisplayValue(tooLong), 'Short');
  act(() => router.replace('/interests'));
  await expectHeld(investor, startup, { note: 'Short' });
  await press('Your notes');
  await screen.findByRole('link', { name: /, Short$/ });
});

test('a suspended startup has no profile, and can still be unfollowed', async () => {
  const [startup, investor] = [await server.startup({ name: 'Rowan' }), await server.investor()];
  await investor.call('follow', at(startup));
  await renderApp({ as: investor, url: '/interests' });
  const row = await screen.findByRole('link', { name: /^Rowan/ });
  await server.sql(`update startups set status = 'suspended' where id = '${startup.id}'`);

  fireEvent.press(row);
  await screen.findByText('This startup is not available');
  await press('Go back');
  await press(/^Rowan, .*Unavailable/);
  await press('Unfollow');
  await screen.findByText("This can't be undone while Rowan is unavailable.");
  await press('Unfollow');
  await waitFor(async () => expect((await investor.call('listFollowing')).items).toEqual([]));
});

test("a founder sees follower counts, and none of an investor's actions on a profile", async () => {
  const startup = await server.startup();
  for (const country of ['DE', 'DE', 'DE', 'FR']) {
    await (await server.investor({ country })).call('follow', at(startup));
  }
  await renderApp({ as: await server.founderOf(startup), url: '/followers' });
  for (const label of ['Followers: 4', 'Germany: 3', 'Other: 1']) {
    expect(await screen.findByLabelText(label)).toBeTruthy();
  }

  const other = await server.startup();
  act(() => router.push(`/startups/${other.id}`));
  await screen.findByText('Twelve pilots.');
  expect(screen.getByRole('button', { name: 'Report' })).toBeTruthy();
  const actions = /^(Follow|I'd fund this|Message founders|Ask about this.*|Add a private note)$/;
  expect(screen.queryAllByRole('button', { name: actions }).length).toBe(0);
  expect(screen.queryAllByRole('radio').length).toBe(0);
});
