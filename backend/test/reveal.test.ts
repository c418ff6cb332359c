import { expect, test } from 'bun:test';
import { about, close, draft, drained, openConversation, unreadOf } from './support/messaging';
import { useServer } from './support/server';

const server = useServer();

const reveal = (investor, id, nameRevealed) =>
  investor.attempt('setNameRevealed', about(id, { nameRevealed }));
const rename = (investor, displayName) => investor.call('updateMe', { body: { displayName } });
const titleFor = async (founder, id) => (await founder.call('getConversation', about(id))).title;

test('it needs a name, holds for one conversation, and can be taken back', async () => {
  const { founder, investor, id } = await openConversation(server);
  const other = await server.founderOf(await server.startup());
  await investor.call('messageStartup', about(other.startupId, draft('Hello')));
  const socket = await founder.listen();

  expect((await reveal(investor, id, true)).body.fields).toHaveProperty('displayName');
  await rename(investor, 'Greta Lind');
  expect(await titleFor(founder, id)).toBe('Investor · DE');

  expect((await reveal(investor, id, true)).body.investorLabel).toBe('Greta Lind');
  expect(await titleFor(founder, id)).toBe('Greta Lind');
  expect(JSON.stringify(await other.all('listConversations'))).not.toContain('Greta');
  expect(JSON.stringify(await founder.all('listMessages', about(id)))).not.toContain('Greta');

  await reveal(investor, id, false);
  expect(JSON.stringify(await founder.all('listConversations'))).not.toContain('Greta');
  expect((await drained(server, founder, socket)).heard('conversation:changed')).toEqual([
    { conversationId: id },
    { conversationId: id },
  ]);
});

test('a rename is heard only where the name is revealed, and an emptied name hides for good', async () => {
  const { founder, investor, id } = await openConversation(server, { displayName: 'Greta' });
  const other = await server.founderOf(await server.startup());
  await investor.call('messageStartup', about(other.startupId, draft('Hello')));
  await reveal(investor, id, true);
  const [socket, otherSocket] = await Promise.all([founder.listen(), other.listen()]);

  await rename(investor, 'Greta');
  expect((await drained(server, founder, socket)).heard('conversation:changed')).toEqual([]);
  await rename(investor, 'Greta Lind');
  await socket.next('conversation:changed');
  expect(await titleFor(founder, id)).toBe('Greta Lind');

  await rename(investor, '');
  await socket.next('conversation:changed', 2);
  await rename(investor, 'Another Name');
  expect(await titleFor(founder, id)).toBe('Investor · DE');
  expect((await drained(server, other, otherSocket)).heard('conversation:changed')).toEqual([]);
});

test("closing the account takes the conversation off an open founder's screen", async () => {
  const { founder, investor, id } = await openConversation(server, { displayName: 'Greta' });
  await reveal(investor, id, true);
  const socket = await founder.listen();
  await close(investor);

  expect(await socket.next('conversation:changed')).toEqual({ conversationId: id });
  expect((await founder.attempt('getConversation', about(id))).status).toBe(404);
  expect([await founder.all('listConversations'), await unreadOf(founder)]).toEqual([[], 0]);
});
