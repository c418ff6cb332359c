import { randomUUID } from 'node:crypto';
import { blocks } from '../../src/db/schema';

export const on = (subject) => ({ params: { id: subject.id } });

/** A live startup with one founder. */
export async function team(server, values?) {
  const startup = await server.startup(values);
  return { startup, founder: await server.founderOf(startup) };
}

export const post = (founder, text = 'News', more = {}) =>
  founder.call('postUpdate', { body: { clientId: randomUUID(), text, ...more } });

export const commentInput = (update, text = 'Hello', parent?) => ({
  ...on(update),
  body: { clientId: randomUUID(), text, parentId: parent?.id },
});

export const comment = (person, update, text?, parent?) =>
  person.call('postComment', commentInput(update, text, parent));

export const block = (server, blocker, blocked) =>
  server.ctx.db.insert(blocks).values({
    blockerId: blocker.id,
    blockedId: blocked.id,
    origin: 'comment',
    originId: randomUUID(),
  });
