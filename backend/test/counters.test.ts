import { expect, test } from 'bun:test';
import { eq, inArray } from 'drizzle-orm';
import fc from 'fast-check';
import * as t from '../src/db/schema';
import { useServer } from './support/server';
import { commentInput, on, post, team } from './support/updates';

const server = useServer();

const PEOPLE = 5;
const UPDATES = 3;

const ACTIONS = {
  like: ({ person, update }) => person.attempt('likeUpdate', on(update)),
  unlike: ({ person, update }) => person.attempt('unlikeUpdate', on(update)),
  comment: ({ person, update }) => person.attempt('postComment', commentInput(update)),
  reply: ({ person, target }) =>
    person.attempt('postComment', commentInput({ id: target.updateId }, 'Reply', target)),
  repeat: ({ authorOf, target }) =>
    authorOf(target).attempt('postComment', {
      params: { id: target.updateId },
      body: { clientId: target.clientId, text: 'Again' },
    }),
  delete: ({ authorOf, target }) => authorOf(target).attempt('deleteComment', on(target)),
  block: ({ person, target }) => person.attempt('createBlock', { body: { commentId: target.id } }),
  removeAsStaff: async ({ target }) => {
    await server.ctx.db
      .update(t.comments)
      .set({ removed: true })
      .where(eq(t.comments.id, target.id));
    return { status: 204 };
  },
  close: ({ person }) => person.attempt('closeAccount', { body: { confirm: 'CLOSE' } }),
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'like', 'comment', 'reply'),
  who: fc.nat(PEOPLE - 1),
  which: fc.nat(1000),
});

/** The steps of a burst run at the same moment. */
const bursts = fc.array(fc.array(step, { minLength: 1, maxLength: 12, size: 'max' }), {
  minLength: 3,
  maxLength: 3,
});

async function activeAudience(size) {
  const { founder } = await team(server);
  const updates = await Promise.all(Array.from({ length: UPDATES }, () => post(founder)));
  const people = await Promise.all(Array.from({ length: size }, () => server.investor()));
  // Each person meets the updates in another order, as closures then do.
  const pairs = people.flatMap((person, turn) =>
    updates.map((_, n) => ({ userId: person.id, updateId: updates[(n + turn) % UPDATES].id })),
  );
  await server.ctx.db.insert(t.likes).values(pairs.filter((_, n) => n % UPDATES > 0));
  await server.ctx.db
    .insert(t.comments)
    .values(pairs.map(({ userId, updateId }) => ({ authorId: userId, updateId, text: 'First' })));
  return { founder, updates, people };
}

const rowsOf = (table, updates) =>
  server.ctx.db
    .select()
    .from(table)
    .where(
      inArray(
        table.updateId,
        updates.map(({ id }) => id),
      ),
    );

async function expectCountsToMatch({ founder, updates }) {
  const likes = await rowsOf(t.likes, updates);
  const comments = await rowsOf(t.comments, updates);
  for (const { id } of updates) {
    expect(await founder.call('getUpdate', on({ id }))).toMatchObject({
      likeCount: likes.filter(({ updateId }) => updateId === id).length,
      commentCount: (await founder.all('listComments', on({ id }))).length,
    });
    const here = comments.filter(({ updateId }) => updateId === id);
    const distinct = (label) => new Set(here.map(label)).size;
    const authors = distinct(({ authorId }) => authorId);
    expect(distinct(({ investorNumber }) => investorNumber)).toBe(authors);
    expect(distinct(({ authorId, investorNumber }) => authorId + investorNumber)).toBe(authors);
  }

  const closed = await server.ctx.db.select().from(t.users).where(eq(t.users.status, 'closing'));
  const isClosed = (userId) => closed.some(({ id }) => id === userId);
  expect(likes.filter(({ userId }) => isClosed(userId))).toEqual([]);
  expect(comments.filter(({ authorId, removed }) => !removed && isClosed(authorId))).toEqual([]);
}

test('counters equal a recount after any likes, comments, removals, blocks and closures', async () => {
  const property = fc.asyncProperty(bursts, async (bursts) => {
    const scene = await activeAudience(PEOPLE);
    const { people, updates } = scene;
    const authorOf = ({ authorId }) => people.find(({ id }) => id === authorId);
    for (const burst of bursts) {
      const comments = await rowsOf(t.comments, updates);
      const answers = await Promise.all(
        burst.map(({ action, who, which }) =>
          ACTIONS[action]({
            person: people[who],
            update: updates[which % UPDATES],
            target: comments[which % comments.length],
            authorOf,
          }),
        ),
      );
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      await expectCountsToMatch(scene);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
});

test('people who liked the same updates can all close their accounts at once', async () => {
  const scene = await activeAudience(12);
  const answers = await Promise.all(scene.people.map((person) => ACTIONS.close({ person })));
  expect(answers.map(({ status }) => status)).toEqual(Array(12).fill(204));
  await expectCountsToMatch(scene);
});
