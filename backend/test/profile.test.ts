import { LIMITS } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { faqs, milestones, startups } from '../src/db/schema';
import { followersView } from '../src/views/followers.view';
import { sampleProfile } from './stand-in/factories';
import { useServer } from './support/server';

const server = useServer();
const at = (startup) => ({ params: { id: startup.id } });

test('a profile has every section, in the order in which it was written', async () => {
  const startup = await server.startup({ name: 'Orderly' });
  const { db } = server.ctx;
  await db.insert(milestones).values([
    { startupId: startup.id, position: 2, date: '2026-12-31', title: 'Third' },
    { startupId: startup.id, position: 1, date: '2026-06-01', title: 'Second' },
  ]);
  await db.delete(faqs).where(eq(faqs.startupId, startup.id));

  const profile = await (await server.investor()).call('getStartup', at(startup));

  expect(profile).toMatchObject({
    ...sampleProfile('Orderly'),
    milestones: [
      { date: '2026-03-01', title: 'First pilot' },
      { date: '2026-06-01', title: 'Second' },
      { date: '2026-12-31', title: 'Third' },
    ],
    faqs: [],
    approvedAt: startup.approvedAt.toISOString(),
  });
});

test.each(['applied', 'in_review', 'awaiting_founder', 'suspended'])(
  'a startup that is %s has no profile and takes no follow, rating or interest',
  async (status) => {
    const startup = await server.startup({ status });
    const investor = await server.investor();
    for (const [name, body] of [
      ['getStartup'],
      ['follow'],
      ['rate', { stars: 3 }],
      ['signalInterest', { level: 'curious' }],
    ]) {
      expect((await investor.attempt(name, { ...at(startup), body })).status).toBe(404);
    }
    expect(await investor.all('listAllInterests')).toEqual([]);
  },
);

test("a profile carries the viewer's own stance and nobody else's", async () => {
  const startup = await server.startup();
  const [investor, other] = [await server.investor(), await server.investor()];
  await investor.call('follow', at(startup));
  await investor.call('rate', { ...at(startup), body: { stars: 4 } });
  await investor.call('signalInterest', { ...at(startup), body: { level: 'interested' } });
  await investor.call('saveNote', { ...at(startup), body: { text: ' Call in May\n' } });

  const mine = async (person) => (await person.call('getStartup', at(startup))).mine;
  expect(await mine(investor)).toEqual({
    following: true,
    stars: 4,
    level: 'interested',
    state: 'active',
    note: 'Call in May',
  });
  const nothing = { following: false, stars: null, level: null, state: null, note: '' };
  expect(await mine(other)).toEqual(nothing);
  expect(await mine(await server.founderOf(startup))).toEqual(nothing);
});

test('a country is named from its third follower, and unnamed again below that', async () => {
  const startup = await server.startup();
  const founder = await server.founderOf(startup);
  const follower = async (country) => {
    const investor = await server.investor({ country });
    await investor.call('follow', at(startup));
    return investor;
  };
  const countries = async () =>
    (await founder.call('getFollowers')).countries.map((row) => `${row.country} ${row.count}`);

  expect(await founder.call('getFollowers')).toEqual({
    total: 0,
    countries: [],
    activeFundInterests: 0,
  });
  for (const country of ['FR', 'FR', 'DE', 'DE', 'DE', 'DE', 'DE']) await follower(country);
  expect(await countries()).toEqual(['DE 5', 'Other 2']);
  const third = await follower('FR');
  expect(await countries()).toEqual(['DE 5', 'FR 3']);
  await third.call('unfollow', at(startup));
  expect(await countries()).toEqual(['DE 5', 'Other 2']);

  await server.ctx.db
    .update(startups)
    .set({ status: 'suspended' })
    .where(eq(startups.id, startup.id));
  expect((await founder.call('getFollowers')).total).toBe(7);
});

test('a founder without a team sees no counts', async () => {
  const founder = await server.founderOf({ id: null });
  expect((await founder.attempt('getFollowers')).status).toBe(404);
});

test('grouping loses no follower, and shows nothing of which small countries they are from', () => {
  const codes = fc.constantFrom('DE', 'FR', 'ES', 'IT', 'PL', 'MT', 'LU', 'EE');
  const isSmall = (count) => count < LIMITS.smallestCountryGroup;
  const view = (byCountry) => followersView({ byCountry, activeFundInterests: 0 });
  fc.assert(
    fc.property(fc.dictionary(codes, fc.nat(6)), (byCountry) => {
      const { total, countries } = view(byCountry);
      const entries = Object.entries(byCountry);
      const named = countries.filter(({ country }) => country !== 'Other');
      const counts = named.map(({ count }) => count);

      expect(total).toBe(entries.reduce((sum, [, count]) => sum + count, 0));
      expect(countries.reduce((sum, { count }) => sum + count, 0)).toBe(total);
      expect(Object.fromEntries(named.map(({ country, count }) => [country, count]))).toEqual(
        Object.fromEntries(entries.filter(([, count]) => !isSmall(count))),
      );
      expect(counts).toEqual(counts.toSorted((a, b) => b - a));
      expect(countries.slice(0, named.length)).toEqual(named);
      expect(countries.every(({ count }) => count > 0)).toBe(true);

      const moved = entries.map(([code, count]) => [isSmall(count) ? `X${code}` : code, count]);
      expect(view(Object.fromEntries(moved.toReversed()))).toEqual(view(byCountry));
    }),
    { seed: 11, numRuns: 300 },
  );
});
