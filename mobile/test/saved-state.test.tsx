import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { useAppearance } from '@/design/appearance';
import release1 from './fixtures/phone-1.0.0.json';
import { killApp, phone, renderApp, server, signInAs } from './support/app';

// The fixture is what that release left on a phone. Never edit it: migrate instead.
test('what release 1.0.0 saved opens, and what it left unsent is sent', async () => {
  const { ids, disk, keychain } = release1;
  for (const [key, value] of Object.entries(disk)) phone.disk.set(key, value);
  for (const [key, value] of Object.entries(keychain)) phone.keychain.set(key, value);
  // As if it had been saved today, so that it is not dropped for its age.
  phone.disk.set('cache', JSON.stringify({ ...JSON.parse(disk.cache), timestamp: Date.now() }));

  phone.setOnline(false);
  await renderApp({ url: `/startups/${ids.startup}/message` });
  await screen.findByText('An unsent message');
  await screen.findByDisplayValue('A message draft');
  expect(useAppearance.getState().appearance).toBe('light');
  killApp();

  const startup = await server.startup({ id: ids.startup });
  const founder = await server.founderOf(startup);
  const body = { clientId: randomUUID(), text: 'A fictional update' };
  const posted = await founder.call('postUpdate', { body });
  await server.sql(`update updates set id = '${ids.update}' where id = '${posted.id}'`);
  const investor = await server.investor({ id: ids.investor });

  // This server does not know the saved token, so the same account has to sign in again.
  phone.setOnline(true);
  await renderApp({ locked: true });
  await signInAs(investor);

  await waitFor(async () => {
    const { items } = await founder.call('listConversations');
    expect(items).toMatchObject([{ lastMessage: { text: 'An unsent message' } }]);
  });
  const params = { id: ids.update };
  expect(await founder.call('getUpdate', { params })).toMatchObject({ likeCount: 1 });
  expect((await founder.call('listComments', { params })).items).toMatchObject([
    { text: 'An unsent comment' },
  ]);
});
