import { FUND_LEVELS, INTEREST_SORTS, LIMITS, MOST_NEW_UPDATES } from '@founder-video/contract';
import { beforeAll, describe, expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { follows, fundInterests, notes, ratings, startups, updates } from '../src/db/schema';
import { useServer } from './support/server';

const server = useServer();
const at = (startup, body?, query?) => ({ params: { id: startup.id }, body, query });
const names = (rows) => rows.map((row) => row.startup.name);
const suspend = (startup) =>
  server.ctx.db.update(startups).set({ status: 'suspended' }).where(eq(startups.id, startup.id));

test("any sequence of signals and withdrawals leaves the lists and the founder's count right", async () => {
  const investors = [await server.investor(), await server.investor()];
  const step = fc.tuple(fc.nat(1), fc.constantFrom(...FUND_LEVELS, 'withdraw', 'forget'));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), async (steps) => {
      const startup = await server.startup();
      const founder = await server.founderOf(startup);
      const expected = [undefined, undefined];
      for (const [who, action] of steps) {
        if (action === 'withdraw') {
          await investors[who].call('withdrawInterest', at(startup));
          expected[who] &&= { ...expected[who], state: 'withdrawn' };
        } else if (action === 'forget') {
          await investors[who].call('withdrawInterest', at(startup, undefined, { forget: true }));
          expected[who] = undefined;
        } else {
          await investors[who].call('signalInterest', at(startup, { level: action }));
          expected[who] = { level: action, state: 'active' };
        }
        const row = (await investors[who].all('listFunding')).find(({ id }) => id === startup.id);
        expect(row && { level: row.level, state: row.state }).toEqual(expected[who]);
        expect((await founder.call('getFollowers')).activeFundInterests).toBe(
          expected.filter((interest) => interest?.state === 'active').length,
        );
      }
    }),
    { seed: 6, numRuns: 15 },
  );
});

test('simultaneous taps all succeed, and the counts equal what is left', async () => {
  const startup = await server.startup();
  const founder = await server.founderOf(startup);
  const investors = await Promise.all([1, 2, 3].map(() => server.investor()));
  const taps = [
    ['follow'],
    ['follow'],
    ['unfollow'],
    ['rate', { stars: 2 }],
    ['clearRating'],
    ['signalInterest', { level: 'curious' }],
    ['signalInterest', { level: 'interested' }],
    ['withdrawInterest'],
    ['saveNote', { text: 'A note' }],
    ['deleteNote'],
  ];
  await Promise.all(
    investors.flatMap((investor) =>
      [...taps, ...taps.toReversed()].map(([name, body]) => investor.call(name, at(startup, body))),
    ),
  );

  const profiles = await Promise.all(investors.map((one) => one.call('getStartup', at(startup))));
  expect(await founder.call('getFollowers')).toMatchObject({
    total: profiles.filter(({ mine }) => mine.following).length,
    activeFundInterests: profiles.filter(({ mine }) => mine.state === 'active').length,
  });
});

test('a repeated request keeps the dates, and Undo puts earlier ones back', async () => {
  const [startup, investor] = [await server.startup(), await server.investor()];
  const holdEverything = async (query?) => {
    await investor.call('follow', at(startup, undefined, query));
    await investor.call('rate', at(startup, { stars: 4 }, query));
    await investor.call('signalInterest', at(startup, { level: 'curious' }, query));
    await investor.call('saveNote', at(startup, { text: 'A note' }));
    return (await investor.all('listAllInterests'))[0];
  };
  const letGo = async () => {
    for (const name of ['unfollow', 'clearRating', 'withdrawInterest']) {
      await investor.call(name, at(startup));
    }
  };
  const first = await holdEverything();
  server.advanceClock(60_000);
  expect(await holdEverything()).toEqual(first);

  await letGo();
  const time = '2026-02-03T04:05:06.007Z';
  expect(await holdEverything({ at: time, updatesSeenAt: time })).toMatchObject({
    followedAt: time,
    ratedAt: time,
    signalledAt: time,
    updatesSeenAt: time,
  });

  await letGo();
  const { ratedAt } = await holdEverything({ at: '9999-01-01T00:00:00Z' });
  expect(Date.parse(ratedAt)).toBeLessThanOrEqual(server.ctx.now().getTime());
});

test('a suspended startup stays listed by name alone, and everything on it can be taken back', async () => {
  const [startup, investor] = [await server.startup({ name: 'Gone' }), await server.investor()];
  await investor.call('follow', at(startup));
  await investor.call('rate', at(startup, { stars: 5 }));
  await investor.call('signalInterest', at(startup, { level: 'interested' }));
  await suspend(startup);
  await investor.call('saveNote', at(startup, { text: 'Written offline' }));

  expect(await investor.all('listRated')).toMatchObject([
    {
      startup: { name: 'Gone', available: false, tagline: '', poster: null },
      stars: 5,
      note: 'Written offline',
    },
  ]);
  for (const name of ['unfollow', 'clearRating', 'withdrawInterest', 'deleteNote']) {
    await investor.call(name, at(startup));
  }
  expect(await investor.all('listAllInterests')).toMatchObject([
    { following: false, stars: null, state: 'withdrawn', note: '' },
  ]);
});

test('a note is limited in code points, removed when emptied, and needs a startup that was live', async () => {
  const [startup, investor] = [await server.startup(), await server.investor()];
  const text = '🌱'.repeat(LIMITS.note);
  await investor.call('saveNote', at(startup, { text }));
  const tooLong = await investor.attempt('saveNote', at(startup, { text: `${text}!` }));
  expect(tooLong).toMatchObject({ status: 400, text: expect.stringContaining('2,000') });
  expect(await investor.all('listNoted')).toMatchObject([{ note: text }]);

  await investor.call('saveNote', at(startup, { text: ' \n' }));
  expect(await investor.all('listAllInterests')).toEqual([]);

  const unpublished = await server.startup({ status: 'in_review' });
  expect((await investor.attempt('saveNote', at(unpublished, { text: 'Hm' }))).status).toBe(404);
});

test.each([0, 6, 3.5, '4', null])('%p stars is refused with the range', async (stars) => {
  const [startup, investor] = [await server.startup(), await server.investor()];
  expect(await investor.attempt('rate', at(startup, { stars }))).toMatchObject({
    status: 400,
    text: expect.stringContaining('from 1 to 5'),
  });
});

test('new updates are counted from the follow, and afresh once seen', async () => {
  const [startup, investor] = [await server.startup(), await server.investor()];
  async function post(count, values?) {
    server.advanceClock(1000);
    const update = { startupId: startup.id, text: 'News', createdAt: server.ctx.now(), ...values };
    await server.ctx.db.insert(updates).values(Array(count).fill(update));
    server.advanceClock(1000);
  }
  const newUpdates = async () => (await investor.all('listFollowing'))[0].newUpdates;

  await post(1);
  await investor.call('follow', at(startup));
  await post(2);
  await post(1, { removed: true });
  expect(await newUpdates()).toBe(2);
  await investor.call('markUpdatesSeen', at(startup));
  expect(await newUpdates()).toBe(0);
  await post(MOST_NEW_UPDATES + 5);
  expect(await newUpdates()).toBe(MOST_NEW_UPDATES);
  await suspend(startup);
  expect(await newUpdates()).toBe(0);
});

describe('search', () => {
  let investor;
  beforeAll(async () => {
    investor = await server.investor();
    await investor.call('follow', at(await server.startup({ name: 'Hütling' })));
    await investor.call('rate', at(await server.startup({ name: 'Pollen Post' }), { stars: 3 }));
    await investor.call('follow', at(await server.startup({ name: 'O’Hare & Co' })));
    const noted = await server.startup({ name: 'Kilnly' });
    await investor.call(
      'saveNote',
      at(noted, { text: "Met Inês in Łódź.\n40% margin, she's sure" }),
    );
    await (await server.investor()).call('saveNote', at(noted, { text: 'secret' }));
  });

  test.each([
    ['HUTL', ['Hütling']],
    ['hu\u0308tling', ['Hütling']],
    ['  post   pollen ', ['Pollen Post']],
    ['pollenpost', ['Pollen Post']],
    ["o'hare & co.", ['O’Hare & Co']],
    ['ines lodz', ['Kilnly']],
    ['kiln margin', ['Kilnly']],
    ['she’s', ['Kilnly']],
    ['%', ['Kilnly']],
    ['_', []],
    ['\\', []],
    ['secret', []],
    ['kiln pollen', []],
  ])('%p finds %p', async (q, expected) => {
    expect(names(await investor.all('listAllInterests', { query: { q } }))).toEqual(expected);
  });

  test('one list is searched alone', async () => {
    expect(names(await investor.all('listRated', { query: { q: 'l' } }))).toEqual(['Pollen Post']);
  });
});

describe('paging', () => {
  const LISTS = {
    listFollowing: ['followedAt'],
    listRated: ['ratedAt'],
    listFunding: ['signalledAt'],
    listNoted: ['notedAt'],
    listAllInterests: ['followedAt', 'ratedAt', 'signalledAt', 'notedAt'],
  };
  const held = Object.fromEntries(Object.keys(LISTS).map((name) => [name, new Set()]));
  let investor;

  // Few distinct names, dates, stars and levels, so that pages end in the middle of ties.
  beforeAll(async () => {
    investor = await server.investor();
    for (let n = 0; n < 45; n++) {
      const { id } = await server.startup({ name: ['alpha', 'Émile', 'Zeta', 'Beta'][n % 4] });
      const hold = async (list, table, values) => {
        const time = new Date(Date.UTC(2026, 0, 1 + ((n + list.length) % 3)));
        const row = { userId: investor.id, startupId: id, createdAt: time, updatedAt: time };
        await server.ctx.db.insert(table).values({ ...row, ...values });
        held[list].add(id);
        held.listAllInterests.add(id);
      };
      const state = n % 7 ? 'active' : 'withdrawn';
      if (n % 11) await hold('listFollowing', follows, {});
      if (n % 6) await hold('listRated', ratings, { stars: 1 + (n % 5) });
      if (n % 5) await hold('listFunding', fundInterests, { level: FUND_LEVELS[n % 3], state });
      if (n % 4) await hold('listNoted', notes, { text: 'A note' });
    }
  });

  const cases = Object.keys(LISTS).flatMap((list) => INTEREST_SORTS.map((sort) => [list, sort]));
  test.each(cases)('%s by %s gives every row once, in order', async (list, sort) => {
    const rank = {
      date: (row) => Math.max(...LISTS[list].map((date) => Date.parse(row[date]) || 0)),
      name: (row) => -['alpha', 'Beta', 'Émile', 'Zeta'].indexOf(row.startup.name),
      stars: (row) => row.stars ?? 0,
      level: (row) =>
        row.state === 'active' ? FUND_LEVELS.indexOf(row.level) : row.state ? -1 : -2,
    }[sort];
    const rows = await investor.all(list, { query: { sort } });

    expect(rows.map(({ id }) => id).sort()).toEqual([...held[list]].sort());
    expect(rows.map(rank)).toEqual(rows.map(rank).sort((a, b) => b - a));
    expect(await investor.all(list, { query: { sort, q: 'e' } })).toEqual(
      rows.filter((row) => row.startup.name !== 'alpha' || row.note),
    );
  });

  test("another order's cursor is refused", async () => {
    const { nextCursor: cursor } = await investor.call('listRated', { query: { sort: 'name' } });
    for (const sort of ['date', 'stars']) {
      expect((await investor.attempt('listRated', { query: { sort, cursor } })).status).toBe(400);
    }
  });
});
