import { READ_ONLY_REASONS, WORDING } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import fc from 'fast-check';
import {
  about,
  draft,
  drained,
  insertComment,
  insertUpdate,
  openConversation,
  unreadOf,
} from './support/messaging';
import { useServer } from './support/server';

const server = useServer();
const block = (person, body) => person.call('createBlock', { body });
const blockedAnswer = { status: 403, body: { message: WORDING.cannotMessage } };

test("a founder's block stops the investor writing to the team, and hides them from that founder", async () => {
  const { founder, cofounder, investor, id, ...thread } = await openConversation(server);
  const viewsOfOthers = () =>
    Promise.all([investor, cofounder].map((person) => person.all('listConversations')));
  const before = await viewsOfOthers();
  const { id: blockId } = await block(founder, { conversationId: id });

  expect(await thread.trySay(investor)).toMatchObject(blockedAnswer);
  expect(await viewsOfOthers()).toEqual(before);
  expect([await founder.all('listConversations'), await unreadOf(founder)]).toEqual([[], 0]);
  expect(await thread.textsFor(founder)).toEqual([]);
  expect(await founder.call('getConversation', about(id))).toMatchObject({
    readOnly: 'blocking',
    lastMessage: null,
    blockId,
  });
  expect((await thread.trySay(founder)).body.message).toBe(READ_ONLY_REASONS.blocking);

  await founder.call('markConversationRead', about(id, { position: 9 }));
  await founder.call('removeBlock', about(blockId));
  await thread.say(investor, 'Again');
  expect(await unreadOf(founder)).toBe(2);
});

test('a block from a comment also stops a first message, and opens no conversation', async () => {
  const startup = await server.startup();
  const [founder, cofounder] = [await server.founderOf(startup), await server.founderOf(startup)];
  const investor = await server.investor();
  const comment = await insertComment(server, await insertUpdate(server, founder), investor);
  await block(founder, { commentId: comment.id });

  const first = await investor.attempt('messageStartup', about(startup.id, draft('Hi')));
  expect(first).toMatchObject(blockedAnswer);
  expect(await cofounder.all('listConversations')).toEqual([]);
});

test("an investor's block covers the team, later founders too, and is listed once", async () => {
  const { startup, founder, cofounder, investor, id, ...thread } = await openConversation(server);
  await thread.say(founder, 'Buy now');
  const made = await block(investor, { conversationId: id });
  const newcomer = await server.founderOf(startup);

  for (const person of [founder, cofounder, newcomer]) {
    expect(await thread.trySay(person)).toMatchObject(blockedAnswer);
  }
  expect(await investor.all('listBlocks')).toEqual([made]);
  expect([await investor.all('listConversations'), await unreadOf(investor)]).toEqual([[], 0]);

  await investor.call('removeBlock', about(made.id));
  await thread.say(cofounder, 'Sorry');
  expect(await thread.textsFor(investor)).toEqual(['Sorry', 'Buy now', 'Hello']);
});

test('blocking one founder leaves the others, and no receipt passes between the two', async () => {
  const { founder, cofounder, investor, id, ...thread } = await openConversation(server);
  await thread.say(cofounder, 'From Ben');
  await thread.say(founder, 'From Ada');
  await block(investor, { updateId: (await insertUpdate(server, founder)).id });
  const [ownSocket, founderSocket] = await Promise.all([investor.listen(), founder.listen()]);

  expect(await investor.all('listConversations')).toMatchObject([
    { unreadCount: 1, lastMessage: { text: 'From Ben' }, readOnly: null },
  ]);
  expect(await thread.trySay(founder)).toMatchObject(blockedAnswer);
  await founder.call('markConversationRead', about(id, { position: 3 }));
  await investor.call('markConversationRead', about(id, { position: 3 }));

  const receipts = async (person, socket) =>
    (await drained(server, person, socket)).heard('message:read').map((read) => read.byFounder);
  expect(await receipts(investor, ownSocket)).toEqual([false]);
  expect(await receipts(founder, founderSocket)).toEqual([true]);
  expect((await founder.all('listMessages', about(id)))[0]).toMatchObject({ seen: false });
});

test("a blocked teammate's message makes no event, except in team chat, which cannot be blocked", async () => {
  const { founder, cofounder, say } = await openConversation(server);
  await block(founder, { updateId: (await insertUpdate(server, cofounder)).id });
  const chat = await founder.call('getTeamChat');
  const socket = await founder.listen();
  await say(cofounder, 'To the investor');
  await cofounder.call('sendMessage', about(chat.id, draft('To staff')));

  expect(await socket.next('message:new')).toMatchObject({ text: 'To staff' });
  expect(await founder.all('listMessages', about(chat.id))).toHaveLength(1);
  const refusal = await founder.attempt('createBlock', { body: { conversationId: chat.id } });
  expect(refusal.status).toBe(400);
});

test('nothing in an answer or the list shows that two blocks are of one person', async () => {
  const { founder, investor, id } = await openConversation(server);
  const update = await insertUpdate(server, founder);
  const same = await insertComment(server, update, investor);
  const stranger = await insertComment(server, update, await server.investor());
  const made = [];
  for (const body of [{ conversationId: id }, { commentId: same.id }, { commentId: stranger.id }]) {
    made.push(await block(founder, body));
  }

  expect(await block(founder, { commentId: same.id })).toEqual(made[1]);
  expect(await founder.all('listBlocks')).toEqual(expect.arrayContaining(made));
  expect(new Set(made.map((row) => row.id)).size).toBe(3);

  await founder.call('removeBlock', about(made[0].id));
  expect(await founder.all('listBlocks')).toHaveLength(2);
  expect(await founder.call('getConversation', about(id))).toMatchObject({
    readOnly: 'blocking',
    blockId: null,
  });
});

test('a founder unblocks five times a day, an investor freely, and nobody for someone else', async () => {
  const { founder, investor } = await openConversation(server);
  const update = await insertUpdate(server, founder);
  const commenter = await server.investor();
  for (let n = 0; n < 23; n++) {
    const { id: commentId } = await insertComment(server, update, commenter);
    await Promise.all([block(founder, { commentId }), block(investor, { commentId })]);
  }
  const [founders, investors] = [await founder.all('listBlocks'), await investor.all('listBlocks')];
  const remove = (person, row) => person.attempt('removeBlock', about(row.id));
  const removeSix = async (person, rows) =>
    (await Promise.all(rows.slice(0, 6).map((row) => remove(person, row)))).map((a) => a.status);

  expect(new Set(founders.map((row) => row.id)).size).toBe(23);
  expect((await remove(founder, investors[0])).status).toBe(404);
  expect((await removeSix(founder, founders)).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  expect((await remove(founder, founders[9])).body.message).toContain('5 unblocks per day');
  expect(await removeSix(investor, investors)).toEqual(Array(6).fill(204));
});

test("oneself, hidden things and other people's conversations cannot be blocked", async () => {
  const { founder, investor, id } = await openConversation(server);
  const update = await insertUpdate(server, founder);
  const draftFounder = await server.founderOf(await server.startup({ status: 'in_review' }));
  const statusOf = async (person, body) => (await person.attempt('createBlock', { body })).status;
  const removed = await insertComment(server, update, founder, { removed: true });
  const orphan = await insertUpdate(server, founder, { authorId: null });

  expect(await statusOf(founder, { updateId: update.id })).toBe(400);
  expect(await statusOf(investor, {})).toBe(400);
  expect(await statusOf(investor, { updateId: update.id, conversationId: id })).toBe(400);
  expect(await statusOf(investor, { commentId: removed.id })).toBe(404);
  expect(
    await statusOf(investor, { updateId: (await insertUpdate(server, draftFounder)).id }),
  ).toBe(404);
  expect(await statusOf(await server.investor(), { conversationId: id })).toBe(404);
  expect(await statusOf(investor, { updateId: orphan.id })).toBe(409);
  expect(await investor.all('listBlocks')).toEqual([]);
});

test('through any sends, reads and blocks, each person sees what a plain model says', async () => {
  const who = fc.nat(2);
  const step = fc.record({
    act: fc.constantFrom('send', 'send', 'send', 'read', 'block', 'unblock'),
    actor: who,
    other: who,
  });
  const run = async (steps) => {
    const { investor, founder, cofounder, id, trySay } = await openConversation(server);
    const people = [investor, founder, cofounder];
    const update = await insertUpdate(server, founder);
    const sent = [{ text: 'Hello', by: 0, read: false }];
    const blocks = new Map();
    const blocked = (a, b) => blocks.has(`${a}>${b}`);
    const visible = (to) => sent.filter(({ by }) => !blocked(to, by));
    const unread = (to) => visible(to).filter(({ by, read }) => !read && !by !== !to);

    for (const [n, { act, actor, other }] of steps.entries()) {
      const [person, pair] = [people[actor], `${actor}>${other}`];
      if (act === 'send') {
        const isRefused = actor
          ? blocked(0, actor) || blocked(actor, 0)
          : blocked(1, 0) || blocked(2, 0);
        expect((await trySay(person, `No. ${n}`)).status).toBe(isRefused ? 403 : 201);
        if (!isRefused) sent.push({ text: `No. ${n}`, by: actor, read: false });
      } else if (act === 'read') {
        await person.call('markConversationRead', about(id, { position: 1000 }));
        for (const message of unread(actor)) message.read = true;
      } else if (act === 'block' && actor !== other && !blocks.has(pair)) {
        const comment = await insertComment(server, update, people[other]);
        blocks.set(pair, await block(person, { commentId: comment.id }));
      } else if (act === 'unblock' && blocks.has(pair)) {
        await person.call('removeBlock', about(blocks.get(pair).id));
        blocks.delete(pair);
      }
    }
    for (const [to, person] of people.entries()) {
      const thread = (await person.all('listMessages', about(id))).reverse();
      expect(thread.map(({ text, seen }) => [text, seen])).toEqual(
        visible(to).map(({ text, read }) => [text, read]),
      );
      const { unreadCount, lastMessage } = await person.call('getConversation', about(id));
      expect([unreadCount, await unreadOf(person)]).toEqual([unread(to).length, unread(to).length]);
      expect(lastMessage?.text).toBe(visible(to).at(-1)?.text);
    }
  };
  const steps = fc.array(step, { minLength: 8, maxLength: 16 });
  await fc.assert(fc.asyncProperty(steps, run), { seed: 3, numRuns: 15 });
});
