import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clearVideoCacheAsync, players } from 'expo-video';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { findPagedItem } from '@/services/routeCache';
import { signOut } from '@/services/signOut';
import { useLink } from '@/store/link';
import { enterPasscode, phone, renderApp, server } from './support/app';
import { press } from './support/controls';

const playing = () => [...players].filter((player) => player.playing);

function swipe(translationY) {
  fireGestureHandler(getByGestureTestId('pager'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY: 0 },
    { translationY },
    { state: State.END, translationY },
  ]);
}

/** Waits until this card is on screen and its video is the only one that plays. */
async function watching({ name, posterUrl }) {
  await screen.findByText(name);
  const folder = posterUrl.replace(/[^/]+$/, '');
  await waitFor(() =>
    expect(playing().map(({ source }) => source?.uri)).toEqual([expect.stringContaining(folder)]),
  );
  return playing()[0];
}

const playTo = (player, currentTime) =>
  act(() => player.emit('timeUpdate', { currentTime, bufferedPosition: 16 }));

async function openDiscover(options = {}) {
  const as = await server.investor();
  const { items: cards } = await as.call('discover');
  return Object.assign(await renderApp({ as, ...options }), { cards });
}

test('plays the first pitch muted, and carries the sound choice from card to card', async () => {
  const { cards } = await openDiscover();
  const first = await watching(cards[0]);
  expect(first).toMatchObject({ muted: true, audioMixingMode: 'auto' });
  expect(first.source.uri).toContain(cards[0].pitchVideoLowUrl);
  expect(screen.getByText('Not a recommendation')).toBeTruthy();
  playTo(first, cards[0].captions[0].start + 1);
  await screen.findByText(cards[0].captions[0].text);

  fireEvent.press(screen.getByTestId('pitch-surface'));
  await waitFor(() => expect(playing()[0].muted).toBe(false));
  expect(screen.queryByText(cards[0].captions[0].text)).toBeNull();

  for (const card of cards.slice(1, 4)) {
    swipe(-400);
    expect((await watching(card)).muted).toBe(false);
    expect(players.size).toBeLessThanOrEqual(3);
  }
  swipe(400);
  await watching(cards[2]);
});

test('has a player ready before the list arrives, which then plays the first pitch', async () => {
  const { cards } = await openDiscover({ url: '/settings' });
  fireEvent.press(await screen.findByLabelText('Discover'));
  screen.getByLabelText('Loading startups');
  const waiting = [...players];
  expect(waiting).toEqual([expect.objectContaining({ source: null })]);
  expect(await watching(cards[0])).toBe(waiting[0]);
});

test('asks for the list at finger-down on the tab', async () => {
  const { cards } = await openDiscover({ url: '/settings' });
  fireEvent(await screen.findByLabelText('Discover'), 'pressIn');
  await waitFor(() => expect(findPagedItem('discover', () => true)?.id).toBe(cards[0].id));
  expect(players.size).toBe(0);
});

test('plays nothing behind the lock, in the background or on another tab', async () => {
  const { cards } = await openDiscover({ locked: true });
  await screen.findByText(cards[0].name, { includeHiddenElements: true });
  expect(playing()).toEqual([]);
  await enterPasscode();
  await watching(cards[0]);

  act(() => phone.setAppState('background'));
  await waitFor(() => expect(playing()).toEqual([]));
  act(() => phone.setAppState('active'));
  await watching(cards[0]);

  fireEvent.press(screen.getByLabelText('Settings'));
  await waitFor(() => expect([playing().length, players.size]).toEqual([0, 1]));

  clearVideoCacheAsync.mockClear();
  await act(() => signOut({ keepUnsent: false }));
  await waitFor(() => expect(clearVideoCacheAsync).toHaveBeenCalledTimes(1));
  expect(players.size).toBe(0);
});

test('a video that fails offers Retry, from the second at which it stopped', async () => {
  const { cards } = await openDiscover();
  const player = await watching(cards[0]);
  playTo(player, 5);
  act(() => player.setStatus('error'));
  await screen.findByText("This video couldn't be played.");
  await press('Retry');
  await waitFor(() =>
    expect(player).toMatchObject({ currentTime: 5, playing: true, status: 'readyToPlay' }),
  );
  expect(screen.queryByText("This video couldn't be played.")).toBeNull();
});

test('a pitch that stalls in high quality goes on in low, from the same second', async () => {
  const { cards } = await openDiscover();
  playTo(await watching(cards[0]), 2);
  useLink.setState({ samples: [9000] });
  playTo(playing()[0], 3);
  swipe(-400);
  const player = await watching(cards[1]);
  expect(player.source.uri).toContain(cards[1].pitchVideoUrl);

  playTo(player, 6);
  act(() => player.setStatus('loading'));
  await waitFor(() => expect(player.source.uri).toContain(cards[1].pitchVideoLowUrl));
  await waitFor(() => expect(player).toMatchObject({ currentTime: 6, playing: true }));
});

test("a profile's own player takes over from the card's, and gives way again", async () => {
  const { cards } = await openDiscover();
  const onCard = await watching(cards[0]);
  await press('Open profile');
  await press(/^Play .*pitch/);
  await waitFor(() => expect(playing()).toEqual([expect.objectContaining({ muted: false })]));
  expect([onCard.playing, players.size]).toEqual([false, 2]);

  await press('Back');
  expect(await watching(cards[0])).toBe(onCard);
});

test('a screen reader moves between cards and hears their names', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const { cards } = await openDiscover();
  await watching(cards[0]);
  await press('Next startup');
  await watching(cards[1]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Now showing ${cards[1].name}`,
  );
  expect(screen.queryByText(cards[0].name)).toBeNull();
});

test('"Not seen yet" leaves out a pitch that was watched, but not one that was flicked past', async () => {
  const { cards, person } = await openDiscover();
  await watching(cards[0]);
  swipe(-400);
  playTo(await watching(cards[1]), 3);
  await waitFor(async () => {
    const { items } = await person.call('discover', { query: { unseen: 'true' } });
    expect(items.slice(0, 2).map(({ id }) => id)).toEqual([cards[0].id, cards[2].id]);
  });

  await press('Filters');
  fireEvent.press(await screen.findByRole('switch', { name: 'Not seen yet' }));
  await press('Show startups');
  await screen.findByLabelText('Clear filters: Not seen yet');
  await screen.findByText(cards[0].name);
  swipe(-400);
  await screen.findByText(cards[2].name);
});

test('search forgives a typo and missing accents', async () => {
  await openDiscover({ url: '/search' });
  fireEvent.changeText(await screen.findByLabelText('Search startups'), 'velomlue');
  await waitFor(() => expect(screen.queryAllByText('Tidewrap').length).toBe(0));
  await screen.findByText('Vélomule');
});

test('an empty platform says so, and Check again finds the startups that have come', async () => {
  const hidden = await server.sql(
    `update startups set status = 'suspended' where status = 'live' returning id`,
  );
  try {
    await openDiscover();
    await screen.findByText('No startups yet — check back soon.');
  } finally {
    await server.sql(
      `update startups set status = 'live' where id in (${hidden.map(({ id }) => `'${id}'`)})`,
    );
  }
  await press('Check again');
  await screen.findByText('Tidewrap');
});
