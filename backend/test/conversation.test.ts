import { LIMITS } from '@founder-video/contract';
import { describe, expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import { conversations, messages } from '../src/db/schema';
import { about, draft, drained, openConversation, unreadOf } from './support/messaging';
import { useServer } from './support/server';

const server = useServer();
const pushedTo = (id) =>
  server.pushes.filter((push) => push.payload.subjectId === id).map((push) => push.userId);

describe('sending', () => {
  test('the first message opens the conversation, and every founder reads and answers it', async () => {
    const { startup, founder, cofounder, investor, id, say } = await openConversation(server);
    await say(cofounder, 'Hi, Ben here');

    expect(await founder.all('listConversations')).toMatchObject([
      { id, title: 'Investor · DE', unreadCount: 1, lastMessage: { text: 'Hi, Ben here' } },
    ]);
    expect(await investor.call('getStartupThread', about(startup.id))).toMatchObject({
      id,
      title: startup.name,
      investorLabel: 'Investor · DE',
      unreadCount: 1,
    });
    expect(await investor.all('listMessages', about(id))).toMatchObject([
      { text: 'Hi, Ben here', author: 'Fictional Ben', mine: false, clientId: null },
      { text: 'Hello', author: null, mine: true, clientId: expect.any(String) },
    ]);
    expect(pushedTo(id).sort()).toEqual([founder.id, cofounder.id, investor.id].sort());
  });

  test('looking at a thread before writing leaves no trace', async () => {
    const startup = await server.startup();
    const founder = await server.founderOf(startup);
    const investor = await server.investor({ country: 'FR' });
    expect(await investor.call('getStartupThread', about(startup.id))).toMatchObject({
      id: null,
      investorLabel: 'Investor · FR',
      readOnly: null,
      lastMessage: null,
    });
    expect(await founder.all('listConversations')).toEqual([]);
  });

  test('only the sender hears the clientId, and a quote travels with its message', async () => {
    const { founder, investor, id } = await openConversation(server, { displayName: 'Greta' });
    const [own, theirs] = await Promise.all([investor.listen(), founder.listen()]);
    const quote = { section: 'Traction', text: 'Twelve "pilots".' };
    const sent = await investor.call('sendMessage', about(id, draft(' Paid?\r\n', { quote })));

    expect(sent).toMatchObject({ text: 'Paid?', quote, position: 2, author: null });
    expect(await own.next('message:new')).toEqual(sent);
    const received = { ...sent, mine: false, clientId: null };
    expect(await theirs.next('message:new')).toEqual(received);
    expect((await founder.all('listMessages', about(id)))[0]).toEqual(received);
  });

  test('copies of one send, at once or later, make one message and one push', async () => {
    const { startup, founder, investor, id, textsFor } = await openConversation(server);
    const body = draft('Once');
    const copies = await Promise.all([
      ...Array.from({ length: 5 }, () => investor.call('sendMessage', about(id, body))),
      investor.call('messageStartup', about(startup.id, body)),
    ]);
    await founder.call('createBlock', { body: { conversationId: id } });
    copies.push(await investor.call('sendMessage', about(id, body)));

    expect(new Set(copies.map((copy) => copy.id)).size).toBe(1);
    expect(await textsFor(investor)).toEqual(['Once', 'Hello']);
    expect(pushedTo(id).filter((userId) => userId === founder.id)).toHaveLength(2);
  });

  test('a repeat has open screens read again, as the first try may have told nobody', async () => {
    const { founder, investor, id, first } = await openConversation(server);
    const socket = await founder.listen();
    await investor.call('sendMessage', about(id, { clientId: first.clientId, text: first.text }));
    expect(await socket.next('conversation:changed')).toEqual({ conversationId: id });
    expect(socket.heard('message:new')).toEqual([]);
  });

  test('a clientId cannot be used in a second conversation, but two people may pick the same', async () => {
    const { founder, investor, first, id } = await openConversation(server);
    const other = await server.startup();
    const otherFounder = await server.founderOf(other);
    const body = { clientId: first.clientId, text: 'Again' };

    expect((await investor.attempt('messageStartup', about(other.id, body))).status).toBe(409);
    expect(await otherFounder.all('listConversations')).toEqual([]);
    expect(await founder.call('sendMessage', about(id, body))).toMatchObject({ text: 'Again' });
  });

  test('simultaneous first messages make one conversation in one order', async () => {
    const startup = await server.startup();
    const founder = await server.founderOf(startup);
    const investor = await server.investor();
    const send = (_, n) => investor.call('messageStartup', about(startup.id, draft(`No. ${n}`)));
    await Promise.all(Array.from({ length: 12 }, send));

    const list = await founder.all('listConversations');
    expect(list).toHaveLength(1);
    const thread = (await founder.all('listMessages', about(list[0].id))).reverse();
    expect(thread.map((m) => m.position)).toEqual([...Array(12).keys()].map((n) => n + 1));
    const times = thread.map((m) => m.createdAt);
    expect(times).toEqual([...times].sort());
  });

  test('the limit counts code points, and a refusal names it', async () => {
    const { investor, trySay } = await openConversation(server);
    expect((await trySay(investor, '🌊'.repeat(LIMITS.message))).status).toBe(201);
    expect(await trySay(investor, 'a'.repeat(LIMITS.message + 1))).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('2,000') },
    });
    expect((await trySay(investor, ' \n ')).status).toBe(400);
  });
});

describe('reading', () => {
  test('history pages back to the start while new messages arrive', async () => {
    const { investor, founder, id, say } = await openConversation(server);
    const row = { conversationId: id, senderId: investor.id, fromFounder: false, text: 'Old' };
    const older = Array.from({ length: 149 }, (_, n) => ({ ...row, position: n + 2 }));
    await server.ctx.db.insert(messages).values(older);
    await server.ctx.db
      .update(conversations)
      .set({ lastPosition: 150 })
      .where(eq(conversations.id, id));

    const positions = [];
    let cursor;
    do {
      const page = await founder.call('listMessages', { ...about(id), query: { cursor } });
      positions.push(...page.items.map((message) => message.position));
      cursor = page.nextCursor;
      await say(investor, 'New');
    } while (cursor);
    expect(positions).toEqual(Array.from({ length: 150 }, (_, n) => 150 - n));
    expect(await unreadOf(founder)).toBe(100);
  });

  test('the list pages by the latest message', async () => {
    const { startup, founder, investor, id, say } = await openConversation(server);
    const ids = [];
    for (let n = 0; n < 24; n++) {
      const other = await server.investor();
      ids.unshift(
        (await other.call('messageStartup', about(startup.id, draft('Hi')))).conversationId,
      );
    }
    await say(investor, 'Back on top');
    expect((await founder.all('listConversations')).map((row) => row.id)).toEqual([id, ...ids]);
  });

  test('Seen covers the other side up to a position, for the whole team', async () => {
    const { founder, cofounder, investor, id, say } = await openConversation(server);
    await say(founder, 'Mine');
    await say(investor, 'Later');
    const socket = await investor.listen();
    await founder.call('markConversationRead', about(id, { position: 2 }));
    await cofounder.call('markConversationRead', about(id, { position: 2 }));

    expect((await drained(server, investor, socket)).heard('message:read')).toEqual([
      { conversationId: id, position: 1, byFounder: true },
    ]);
    const seen = (await investor.all('listMessages', about(id))).map((message) => message.seen);
    expect(seen).toEqual([false, false, true]);
    expect([await unreadOf(cofounder), await unreadOf(investor)]).toEqual([1, 1]);
  });

  test('staff, other investors and other founders are told that it does not exist', async () => {
    const { id, textsFor, founder } = await openConversation(server);
    const elsewhere = await server.founderOf(await server.startup());
    const teamless = await server.account({ role: 'founder' });
    for (const outsider of [await server.staff(), await server.investor(), elsewhere, teamless]) {
      const answers = await Promise.all([
        outsider.attempt('getConversation', about(id)),
        outsider.attempt('listMessages', about(id)),
        outsider.attempt('sendMessage', about(id, draft('Intruding'))),
        outsider.attempt('markConversationRead', about(id, { position: 1 })),
      ]);
      expect(answers.map((answer) => answer.status)).toEqual([404, 404, 404, 404]);
    }
    expect(await textsFor(founder)).toEqual(['Hello']);
    expect(await unreadOf(founder)).toBe(1);
  });
});

test('team chat runs between all founders and all staff, and no investor', async () => {
  const { startup, founder, cofounder, investor } = await openConversation(server);
  const [staff, colleague] = [await server.staff(), await server.staff()];
  const { id, title } = await founder.call('getTeamChat');
  const sockets = await Promise.all([staff, colleague, cofounder].map((one) => one.listen()));
  await founder.call('sendMessage', about(id, draft('Can we change our video?')));

  expect(title).toBe('Platform team');
  const inbox = await staff.all('listConversations');
  expect(inbox[0]).toMatchObject({ id, title: startup.name, unreadCount: 1 });
  expect(inbox.every((row) => row.kind === 'founder_team')).toBe(true);

  await staff.call('sendMessage', about(id, draft('Of course.')));
  for (const socket of sockets) await socket.next('message:new', 2);
  expect((await drained(server, staff, sockets[0])).heard('message:new')).toMatchObject([
    { author: 'Fictional Ada', mine: false },
    { author: 'Fictional Staff', mine: true },
  ]);
  expect(pushedTo(id)).toEqual(expect.arrayContaining([staff.id, founder.id, cofounder.id]));
  expect(await unreadOf(cofounder)).toBe(2);
  expect((await founder.all('listConversations')).map((row) => row.id)).not.toContain(id);
  expect((await investor.attempt('listMessages', about(id))).status).toBe(404);
});
