import { expect, test } from 'bun:test';
import fc from 'fast-check';
import * as t from '../src/db/schema';
import { MANY_FOLLOWS, WALK_LENGTH } from '../src/services/feed.service';
import { insertMedia, sampleProfile } from './stand-in/factories';
import { useServer } from './support/server';
import { block } from './support/updates';

const server = useServer();

const STARTUPS = MANY_FOLLOWS + 30;
const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 7, numRuns, unbiased: true });

/** Startup 0 floods a stretch of time, which cuts short the walk of those who do not follow it. */
async function fillWorld() {
  const { db, now } = server.ctx;
  const pitchMediaId = (await insertMedia(server.ctx)).id;
  const approved = { ...sampleProfile(), pitchMediaId, approvedAt: now(), wentLiveAt: now() };
  const statuses = Array.from({ length: STARTUPS }, (_, n) => (n % 9 === 8 ? 'suspended' : 'live'));
  const startups = await db
    .insert(t.startups)
    .values(statuses.map((status) => ({ ...approved, status })))
    .returning();
  const [welcome, blocked] = [
    await server.founderOf(startups[1]),
    await server.founderOf(startups[1]),
  ];

  const place = fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: STARTUPS - 1 }));
  const scattered = sample(fc.tuple(place, fc.nat(60), fc.nat(9)), 300);
  const flood = Array(WALK_LENGTH + 10).fill([0, 30, 9]);
  const rows = [...scattered, ...flood].map(([startup, minute, fate]) => ({
    startupId: startups[startup].id,
    authorId: fate === 1 ? null : fate === 0 ? blocked.id : welcome.id,
    removed: fate === 2,
    text: 'News',
    createdAt: new Date(Date.UTC(2026, 0, 1, 0, minute)),
  }));
  return { startups, blocked, updates: await db.insert(t.updates).values(rows).returning() };
}

test('the Feed pages through exactly what a plain filter and sort gives, however many are followed', async () => {
  const { startups, blocked, updates } = await fillWorld();
  const keyOf = ({ createdAt, id }) => createdAt.toISOString() + id;

  for (const count of [1, 3, 20, 21, 22, 80, MANY_FOLLOWS, MANY_FOLLOWS + 1, STARTUPS - 1]) {
    const followed = startups.slice(1, count + 1);
    const investor = await server.investor();
    await block(server, investor, blocked);
    await server.ctx.db
      .insert(t.follows)
      .values(followed.map(({ id }) => ({ userId: investor.id, startupId: id })));

    const open = new Set(followed.filter(({ status }) => status === 'live').map(({ id }) => id));
    const expected = updates
      .filter((update) => open.has(update.startupId))
      .filter((update) => !update.removed && update.authorId !== blocked.id)
      .sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
    expect(expected.length).toBeGreaterThan(20);
    expect((await investor.all('getFeed')).map(({ id }) => id)).toEqual(
      expected.map(({ id }) => id),
    );
  }
});
