import { READ_ONLY_REASONS } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import { startups } from '../src/db/schema';
import { about, close, draft, openConversation } from './support/messaging';
import { useServer } from './support/server';

const server = useServer();

test('a suspended startup keeps its history and its team chat, and a name can still be hidden', async () => {
  const thread = await openConversation(server, { displayName: 'Greta' });
  const { startup, founder, investor, id } = thread;
  await investor.call('setNameRevealed', about(id, { nameRevealed: true }));
  await server.ctx.db
    .update(startups)
    .set({ status: 'suspended' })
    .where(eq(startups.id, startup.id));

  for (const person of [investor, founder]) {
    expect((await thread.trySay(person)).body.message).toBe(READ_ONLY_REASONS.unavailable);
    expect(await thread.textsFor(person)).toEqual(['Hello']);
  }
  expect(await investor.call('setNameRevealed', about(id, { nameRevealed: false }))).toMatchObject({
    readOnly: 'unavailable',
    nameRevealed: false,
    posterUrl: null,
  });
  const chat = await founder.call('getTeamChat');
  await founder.call('sendMessage', about(chat.id, draft('Why?')));
  const stranger = await server.investor();
  const first = await stranger.attempt('messageStartup', about(startup.id, draft('Hi')));
  expect([
    first.status,
    (await stranger.attempt('getStartupThread', about(startup.id))).status,
  ]).toEqual([404, 404]);
});

test('founders who close their accounts take their messages with them', async () => {
  const { founder, cofounder, investor, id, say, trySay } = await openConversation(server);
  await say(founder, 'Goodbye');
  await close(founder);
  await close(cofounder);

  expect(await investor.call('getConversation', about(id))).toMatchObject({
    readOnly: 'no_founders',
    unreadCount: 0,
    lastMessage: { text: 'Hello', mine: true },
  });
  expect((await trySay(investor)).body.message).toBe(READ_ONLY_REASONS.no_founders);
});
