import { WORDING } from '@founder-video/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api } from '@/services/api';
import { signOut } from '@/services/signOut';
import { saveDraft } from '@/store/drafts';
import { confirm, toast } from '@/store/overlay';
import { endSession, startSession, useSession } from '@/store/session';
import {
  enterPasscode,
  killApp,
  phone,
  renderApp,
  saveSignIn,
  server,
  signInAs,
} from './support/app';

const findWelcome = () => screen.findByRole('button', { name: 'Create account' });
const saved = (key: string) => phone.disk.get(key) ?? '';

async function followerOf(name: string) {
  const [investor, startup] = [await server.investor(), await server.startup({ name })];
  await investor.call('follow', { params: { id: startup.id } });
  return { investor, startup };
}

test.each([
  ['investor', '/review', '/discover', 'Discover|Feed|Messages|My interests|Settings'],
  ['founder', '/interests', '/updates', 'Updates|Messages|Followers|Settings'],
  ['staff', '/compose', '/review', 'Review|Reports|Inbox|Settings'],
])('the %s role is led from %s to %s, with its own tabs', async (role, url, home, tabs) => {
  const app = await renderApp({ as: role, url });
  await waitFor(() => expect(app.getPathname()).toBe(home));
  for (const name of tabs.split('|')) await screen.findByRole('tab', { name: RegExp(`^${name}`) });
});

test('a link opened while signed out survives a restart, sign-in and the passcode', async () => {
  const { investor, startup } = await followerOf('Linked Works');
  await renderApp({ url: `/startups/${startup.id}` });
  await findWelcome();
  killApp();

  const app = await renderApp();
  await signInAs(investor);
  await screen.findByText('Small firms lose hours to paperwork.');
  expect(app.getPathname()).toBe(`/startups/${startup.id}`);
  expect(saved('return-path')).not.toContain(startup.id);
});

test('a refused token returns to Welcome and wipes the sign-in and the cache', async () => {
  const { investor } = await followerOf('Wiped Works');
  const app = await renderApp({ as: investor, url: '/interests' });
  await waitFor(() => expect(saved('cache')).toContain('Wiped Works'));

  await investor.call('signOut');
  await findWelcome();
  await waitFor(() => expect([...phone.keychain.keys()]).toEqual([]));
  expect([...phone.disk.values()].join()).not.toMatch(RegExp(`Wiped Works|${investor.email}`));

  await signInAs(await server.investor());
  await waitFor(() => expect(app.getPathname()).toBe('/discover'));
});

test('offline, a restart stays signed in and shows saved content until the server is back', async () => {
  const { investor, startup } = await followerOf('Saved Works');
  await renderApp({ as: investor, url: '/interests' });
  await waitFor(() => expect(saved('cache')).toContain('Saved Works'));
  killApp();
  // A launch that never shows the list must keep it too.
  await renderApp({ url: '/settings' });
  await waitFor(() => expect(saved('cache')).toContain('getNotificationPrefs'));
  phone.setOnline(false);
  killApp();

  await renderApp({ url: '/interests' });
  await screen.findByText(WORDING.offline);
  await screen.findByText('Saved Works');

  await investor.call('unfollow', { params: { id: startup.id } });
  phone.setOnline(true);
  await waitFor(() => expect(saved('cache')).not.toContain('Saved Works'));
  expect(screen.queryByText('Saved Works')).toBeNull();
  expect(screen.queryByText(WORDING.offline)).toBeNull();
});

test('a profile that the server has since hidden leaves the saved cache', async () => {
  const startup = await server.startup({ name: 'Hidden Works' });
  await renderApp({ as: await server.investor(), url: `/startups/${startup.id}` });
  await waitFor(() => expect(saved('cache')).toContain('Hidden Works'));

  await server.sql(`update startups set status = 'suspended' where id = '${startup.id}'`);
  await server.dropSockets();
  await waitFor(() => expect(saved('cache')).not.toContain('Hidden Works'));
});

test('hidden content leaves the disk on the next contact, though its screens stay shut', async () => {
  const { investor, startup } = await followerOf('Shut Works');
  const founder = await server.founderOf(startup);
  await founder.call('postUpdate', { body: { clientId: startup.id, text: 'Since hidden' } });
  for (const [url, text] of [
    ['/feed', 'Since hidden'],
    [`/startups/${startup.id}`, 'Twelve pilots'],
  ]) {
    await renderApp({ as: investor, url });
    await waitFor(() => expect(saved('cache')).toContain(text));
    killApp();
  }
  await server.sql(`update startups set status = 'suspended' where id = '${startup.id}'`);
  const yesterday = `"dataUpdatedAt":${Date.now() - 86_400_000}`;
  phone.disk.set('cache', saved('cache').replace(/"dataUpdatedAt":\d+/g, yesterday));

  await renderApp({ url: '/settings' });
  await waitFor(() => expect(saved('cache')).not.toMatch(/Since hidden|Twelve pilots/));
  expect(saved('cache')).toContain('getFeed');
});

test('a failing list says why, and Retry loads it', async () => {
  const { investor } = await followerOf('Retried Works');
  await server.addFault({ fault: 500, match: '/interests/following' });
  await renderApp({ as: investor, url: '/interests' });
  await screen.findByText('Something went wrong on our side. Try again.');

  await server.clearFaults();
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await screen.findByText('Retried Works');
});

test('neither a call that never answers nor a wrong password signs anyone out', async () => {
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/settings' });
  await server.addFault({ fault: 'timeout', match: '/about', times: 1 });

  await expect(api('about', {}, { timeoutMs: 1_000 })).rejects.toMatchObject({
    code: 'timeout',
    isTemporary: true,
  });
  await expect(api('about')).resolves.toMatchObject({ demo: true });
  await expect(
    api('signIn', { body: { email: investor.email, password: 'wrong-password' } }),
  ).rejects.toMatchObject({ status: 401, isTemporary: false });
  expect(useSession.getState().user.id).toBe(investor.id);
});

test('a launch while the phone itself is locked waits, and signs nobody out', async () => {
  const investor = await server.investor();
  await saveSignIn(investor);
  phone.isLocked = true;
  phone.setAppState('background');
  await renderApp({ url: '/settings', locked: true });

  phone.isLocked = false;
  phone.setAppState('active');
  await enterPasscode();
  await screen.findByText(investor.email);
});

test('a sign-in that an earlier install left in the keychain is wiped', async () => {
  await saveSignIn(await server.investor());
  phone.disk.clear();
  await renderApp();
  await findWelcome();
  expect([...phone.keychain.keys()]).toEqual([]);
});

test('a sign-out made offline keeps no token, and reaches the server after a restart', async () => {
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/settings' });
  phone.setOnline(false);
  await signOut({ keepUnsent: false });
  await findWelcome();
  const signature = investor.token.split('.').at(-1);
  expect([...phone.disk.values(), ...phone.keychain.values()].join()).not.toContain(signature);
  killApp();
  await renderApp();
  await findWelcome();
  expect((await investor.call('getMe')).id).toBe(investor.id);

  phone.setOnline(true);
  await waitFor(() => expect(investor.call('getMe')).rejects.toThrow('401'));
  await waitFor(() => expect(saved('ended-sign-ins')).toContain('"sids":[]'));
});

test("another account's sign-in ends the one before it, with its question and its toast", async () => {
  const [first, second] = [await server.investor(), await server.investor()];
  await renderApp({ as: first, url: '/settings' });
  toast("Couldn't save your rating of Private Works.");
  const answer = confirm({ title: 'Block this person?', confirmLabel: 'Block' });
  await screen.findByText('Block this person?');

  await startSession(second);
  expect(await answer).toBe(false);
  await enterPasscode();
  await waitFor(() => expect(screen.queryAllByText(/Private Works|Block this/).length).toBe(0));
  await waitFor(() => expect(first.call('getMe')).rejects.toThrow('401'));
  expect((await second.call('getMe')).id).toBe(second.id);
});

test('closing the account discards its drafts, also when the sign-in is seen to end first', async () => {
  const investor = await server.investor();
  await renderApp({ as: investor, url: '/account/close' });
  saveDraft(investor.id, 'thread', 'Half a thought');
  await server.addFault({ fault: 'delay', delayMs: 2_000, match: 'POST /api/me/close' });
  fireEvent.changeText(await screen.findByLabelText('Type CLOSE to confirm'), 'CLOSE');
  fireEvent.press(await screen.findByRole('button', { name: 'Close my account', disabled: false }));
  await screen.findByRole('button', { name: 'Close my account', busy: true });

  await endSession();
  await screen.findByText('Your account is closed.');
  expect(saved('drafts')).not.toContain('Half a thought');
});
