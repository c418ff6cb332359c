import { LIMITS, READ_ONLY_REASONS, WORDING } from '@founder-video/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { killApp, phone, renderApp, server } from './support/app';
import { expectGone, press } from './support/controls';

const type = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Write a message'), text);
const message = (id, text) => ({ params: { id }, body: { clientId: randomUUID(), text } });

async function converse(investorValues = {}) {
  const startup = await server.startup();
  const [founder, investor] = [
    await server.founderOf(startup),
    await server.investor(investorValues),
  ];
  const { conversationId: id } = await investor.call(
    'messageStartup',
    message(startup.id, 'Hello'),
  );
  const texts = async () =>
    (await founder.call('listMessages', { params: { id } })).items.map((item) => item.text);
  return { startup, founder, investor, id, texts, url: `/conversations/${id}` };
}

test('a first message written offline survives a killed app, and opens the conversation', async () => {
  const startup = await server.startup();
  const [founder, investor] = [await server.founderOf(startup), await server.investor()];
  phone.setOnline(false);
  await renderApp({
    as: investor,
    url: `/startups/${startup.id}/message?section=Market&quote=Small`,
  });
  await screen.findByLabelText('Remove quote');
  await type('Which firms?');
  await press('Send');
  await screen.findByText('Pending');
  await waitFor(() => expect(phone.disk.get('outbox')).toContain('Which firms?'));

  killApp();
  await renderApp({ url: '/messages' });
  fireEvent.press(await screen.findByRole('link', { name: /Pending, Which firms\?/ }));
  act(() => phone.setOnline(true));
  await expectGone(/Pending/);
  await screen.findByText('Which firms?');

  const [{ id }] = (await founder.call('listConversations')).items;
  expect((await founder.call('listMessages', { params: { id } })).items).toMatchObject([
    { text: 'Which firms?', quote: { section: 'Market', text: 'Small' } },
  ]);
});

test('an anonymous draft that names its writer, or is too long, is held back with its text', async () => {
  const { investor, url, texts } = await converse({ displayName: 'Greta Lind' });
  await renderApp({ as: investor, url });

  await type('a'.repeat(LIMITS.message + 1));
  await screen.findByText('Too long to send: 2001 / 2000');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  const draft = 'Greta here, on +49 151 23456789';
  await type(draft);
  await press('Send');
  await screen.findByText(/your name and a phone number/);
  await press('Keep editing');
  await expectGone('Keep editing');
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(draft);
  expect(await texts()).toEqual(['Hello']);

  await press('Send');
  await press('Send anyway');
  await waitFor(async () => expect(await texts()).toEqual([draft, 'Hello']));
});

test('the reveal line says what founders really see, when a change fails or its answer is lost', async () => {
  const { investor, founder, id, url } = await converse({ displayName: 'Greta Lind' });
  await renderApp({ as: investor, url });
  const reveal = () => screen.findByRole('switch', { name: 'Reveal my name' });

  await server.addFault({ fault: 'drop-answer', match: 'PUT .*/reveal', times: 1 });
  fireEvent.press(await reveal());
  await screen.findByText(/work out which comments are yours/);
  await press('Reveal');
  await screen.findByText('Founders see you as Greta Lind');

  await server.addFault({ fault: 500, match: 'PUT .*/reveal', times: 1 });
  fireEvent.press(await reveal());
  await screen.findByText(/Founders may still see your name/);

  await waitFor(async () => expect(await reveal()).toBeEnabled());
  act(() => phone.setOnline(false));
  await screen.findByText(WORDING.offline);
  fireEvent.press(await reveal());
  await screen.findByText(/You are offline, so this stays as it is/);
  expect(await reveal()).toBeChecked();
  expect(phone.disk.get('outbox') ?? '').not.toContain('setNameRevealed');
  expect((await founder.call('getConversation', { params: { id } })).title).toBe('Greta Lind');
});

test("a name hidden while the founder's phone was away is gone on its return, and nothing is Seen meanwhile", async () => {
  const { investor, founder, id, url } = await converse({ displayName: 'Greta Lind' });
  const setRevealed = (nameRevealed) =>
    investor.call('setNameRevealed', { params: { id }, body: { nameRevealed } });
  await setRevealed(true);
  await renderApp({ as: founder, url });
  await screen.findByText('Greta Lind');
  await waitFor(async () => expect((await founder.call('getUnreadCount')).count).toBe(0));

  act(() => phone.setAppState('background'));
  await investor.call('sendMessage', message(id, 'Unread'));
  await screen.findByText('Unread', { includeHiddenElements: true });
  act(() => phone.setOnline(false));
  await setRevealed(false);
  expect((await founder.call('getUnreadCount')).count).toBe(1);

  act(() => phone.setOnline(true));
  act(() => phone.setAppState('active'));
  await screen.findByText('Investor · DE');
  await waitFor(async () => expect((await founder.call('getUnreadCount')).count).toBe(0));
  expect(JSON.stringify([...phone.disk])).not.toContain('Greta');

  await investor.call('closeAccount', { body: { confirm: 'CLOSE' } });
  await screen.findByText('This conversation is not available');
  await expectGone('Hello');
});

test('a message is reported from its menu, and a failed report keeps its note', async () => {
  const { investor, founder, startup, id, url } = await converse();
  const { id: messageId } = await founder.call('sendMessage', message(id, 'Wire us money'));
  await renderApp({ as: investor, url });

  fireEvent(await screen.findByText('Wire us money'), 'longPress');
  await press('Report message');
  await press('Send report');
  await screen.findByText('Choose a reason.');
  fireEvent.press(screen.getByRole('radio', { name: 'Misleading' }));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'They ask for money');
  await server.addFault({ fault: 500, match: 'POST .*/reports', times: 1 });
  await press('Send report');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled());
  await screen.findByRole('alert');
  await press('Send report');
  await screen.findByText(/Report sent/);
  expect(
    await server.sql(`select reason, note from reports where target_id = '${messageId}'`),
  ).toEqual([{ reason: 'misleading', note: 'They ask for money' }]);

  await server.sql(`update startups set status = 'suspended' where id = '${startup.id}'`);
  await type('Too late');
  await press('Send');
  await screen.findByText('Not sent');
  await waitFor(() => expect(screen.getAllByText(READ_ONLY_REASONS.unavailable).length).toBe(2));
  expect(screen.getByText('Too late')).toBeOnTheScreen();
});
