import { randomUUID } from 'node:crypto';
import { comments, updates } from '../../src/db/schema';

export const draft = (text, more = {}) => ({ clientId: randomUUID(), text, ...more });

export const about = (id, body?) => ({ params: { id }, body });

/** A startup with two founders, and the conversation that an investor from Germany opened. */
export async function openConversation(server, investorValues = {}) {
  const startup = await server.startup();
  const founder = await server.founderOf(startup, { displayName: 'Fictional Ada' });
  const cofounder = await server.founderOf(startup, { displayName: 'Fictional Ben' });
  const investor = await server.investor(investorValues);
  const first = await investor.call('messageStartup', about(startup.id, draft('Hello')));
  const id = first.conversationId;
  return {
    startup,
    founder,
    cofounder,
    investor,
    first,
    id,
    say: (person, text) => person.call('sendMessage', about(id, draft(text))),
    trySay: (person, text = 'Anyone there?') =>
      person.attempt('sendMessage', about(id, draft(text))),
    textsFor: async (person) => (await person.all('listMessages', about(id))).map((m) => m.text),
  };
}

export const unreadOf = async (person) => (await person.call('getUnreadCount')).count;

export async function insertUpdate(server, founder, values = {}) {
  const row = { startupId: founder.startupId, authorId: founder.id, text: 'News', ...values };
  return (await server.ctx.db.insert(updates).values(row).returning())[0];
}

export async function insertComment(server, update, author, values = {}) {
  const row = { updateId: update.id, authorId: author.id, text: 'A comment', ...values };
  return (await server.ctx.db.insert(comments).values(row).returning())[0];
}

/** Events keep their order, so once a later one is here, any earlier one would be too. */
export async function drained(server, person, socket) {
  const count = socket.heard('push').length;
  server.ctx.realtime.emit([`user:${person.id}`], 'push', {
    kind: 'featured',
    subjectId: person.id,
  });
  await socket.next('push', count + 1);
  return socket;
}

export const close = (person) => person.call('closeAccount', { body: { confirm: 'CLOSE' } });
