import { beforeEach, describe, expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { startups } from '../src/db/schema';
import { MANY_MATCHES } from '../src/services/search.service';
import { oneTypoAway } from '../src/utils/spelling';
import { useServer } from './support/server';

const server = useServer();
let investor;

beforeEach(async () => {
  await server.ctx.db.update(startups).set({ status: 'suspended' });
  investor = await server.investor();
});

const day = (n) => new Date(Date.UTC(2026, 0, n));
const names = async (query = {}, who = investor) =>
  (await who.all('discover', { query })).map(({ name }) => name);
const change = ({ id }, values) =>
  server.ctx.db.update(startups).set(values).where(eq(startups.id, id));

describe('the order', () => {
  test('is Featured by rank, then the newest, and only live startups', async () => {
    await server.startup({ name: 'Old', wentLiveAt: day(1) });
    await server.startup({ name: 'Second', featured: true, featuredRank: 2, wentLiveAt: day(9) });
    await server.startup({ name: 'New', wentLiveAt: day(5) });
    await server.startup({ name: 'First', featured: true, featuredRank: 1, wentLiveAt: day(2) });
    for (const status of ['applied', 'in_review', 'awaiting_founder', 'suspended']) {
      await server.startup({ name: `Hidden ${status}`, status, featured: true, country: 'MT' });
    }

    expect(await names()).toEqual(['First', 'Second', 'New', 'Old']);
    expect(await names({ q: 'hidden' })).toEqual([]);
    expect(await names({ q: 'hiden' })).toEqual([]);
    expect(await names({ country: 'MT' })).toEqual([]);
    expect(await investor.call('discoverCountries')).toEqual({ countries: ['NL'] });
  });

  test('holds while startups come and go between pages, also among equal dates', async () => {
    for (let n = 0; n < 23; n++) await server.startup({ name: `S${n}`, wentLiveAt: day(1) });
    const before = await investor.all('discover');
    const first = await investor.call('discover');
    await server.startup({ name: 'Newcomer', wentLiveAt: day(2) });
    await change(first.items.at(-1), { status: 'suspended' });

    const second = await investor.call('discover', { query: { cursor: first.nextCursor } });
    const third = await investor.call('discover', { query: { cursor: second.nextCursor } });
    expect([...first.items, ...second.items, ...third.items]).toEqual(before);
    expect(new Set(before.map(({ id }) => id)).size).toBe(23);
    expect(third.nextCursor).toBeNull();
  });

  test('refuses a cursor that it did not give out, and input past its limit', async () => {
    const encoded = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
    const ofList = encoded([1, crypto.randomUUID()]);
    for (const query of [
      { cursor: 'nonsense' },
      { cursor: encoded([1e30, crypto.randomUUID()]) },
      { cursor: ofList, q: 'forms' },
      { sector: 'alchemy' },
      { q: 'a'.repeat(101) },
    ]) {
      expect((await investor.attempt('discover', { query })).status).toBe(400);
    }
  });
});

test("a card carries the viewer's own marks and nobody else's", async () => {
  const { id } = await server.startup();
  const own = `'${investor.id}', '${id}'`;
  for (const row of [
    `follows (user_id, startup_id) values (${own})`,
    `ratings (user_id, startup_id, stars) values (${own}, 4)`,
    `fund_interests (user_id, startup_id, level) values (${own}, 'curious')`,
    `notes (user_id, startup_id, text) values (${own}, 'Ask about pilots')`,
  ]) {
    await server.ctx.db.execute(`insert into ${row}`);
  }
  const mineOf = async (who, query = {}) => (await who.call('discover', { query })).items[0].mine;

  const marks = {
    following: true,
    stars: 4,
    level: 'curious',
    state: 'active',
    note: 'Ask about pilots',
  };
  expect(await mineOf(investor)).toEqual(marks);
  expect(await mineOf(investor, { q: 'fictional' })).toEqual(marks);
  for (const other of [
    await server.investor(),
    await server.founderOf({ id }),
    await server.staff(),
  ]) {
    expect(await mineOf(other)).toEqual({
      following: false,
      stars: null,
      level: null,
      state: null,
      note: '',
    });
  }
});

describe('filters', () => {
  test('narrow by sector, stage and country together', async () => {
    await server.startup({
      name: 'A',
      sector: 'food',
      stage: 'idea',
      country: 'FR',
      wentLiveAt: day(3),
    });
    await server.startup({
      name: 'B',
      sector: 'food',
      stage: 'seed',
      country: 'DE',
      wentLiveAt: day(2),
    });
    await server.startup({
      name: 'C',
      sector: 'health',
      stage: 'seed',
      country: 'FR',
      wentLiveAt: day(1),
    });

    expect(await names({ sector: 'food' })).toEqual(['A', 'B']);
    expect(await names({ stage: 'seed' })).toEqual(['B', 'C']);
    expect(await names({ country: 'fr' })).toEqual(['A', 'C']);
    expect(await names({ sector: 'food', country: 'FR', q: 'paperwork' })).toEqual(['A']);
    expect(await investor.call('discoverCountries')).toEqual({ countries: ['DE', 'FR'] });
  });

  test('"Not seen yet" drops what this person watched, and nothing for anyone else', async () => {
    const watched = await server.startup({ name: 'Watched', wentLiveAt: day(2) });
    await server.startup({ name: 'Fresh', wentLiveAt: day(1) });
    await investor.call('markSeen', { params: { id: watched.id } });
    await investor.call('markSeen', { params: { id: watched.id } });

    expect(await names({ unseen: 'true' })).toEqual(['Fresh']);
    expect(await names({ unseen: 'false' })).toEqual(['Watched', 'Fresh']);
    expect(await names({ unseen: 'true' }, await server.investor())).toEqual(['Watched', 'Fresh']);
  });

  test('a startup that is not live cannot be marked as seen', async () => {
    const { id } = await server.startup({ status: 'in_review' });
    expect((await investor.attempt('markSeen', { params: { id } })).status).toBe(404);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await server.startup({
      name: 'Vélomule',
      tagline: 'Cargo bikes',
      problem: 'Vans block the Straße.',
      wentLiveAt: day(4),
    });
    await server.startup({
      name: 'Kilnly',
      tagline: 'Heat batteries',
      market: 'Tide mills, B2B/B2C.',
      wentLiveAt: day(3),
    });
    await server.startup({
      name: 'Pollen Post',
      tagline: 'Hive sensors for every tide',
      wentLiveAt: day(2),
    });
    await server.startup({ name: 'Tidewrap', tagline: 'Seaweed film', wentLiveAt: day(1) });
  });

  test.each([
    ['  VELOMULE ', 'Vélomule'],
    ['ve\u0301lo', 'Vélomule'],
    ['strasse', 'Vélomule'],
    ['bikes, cargo!', 'Vélomule'],
    ['b2c', 'Kilnly'],
    ['batter', 'Kilnly'],
    ['pollenpost', 'Pollen Post'],
    ['wrap', 'Tidewrap'],
    ['ki', 'Kilnly'],
    ['tidewarp', 'Tidewrap'],
    ['kinly', 'Kilnly'],
    ['cilnly', 'Kilnly'],
    ['seeweed film', 'Tidewrap'],
    ['hive sennsor', 'Pollen Post'],
  ])('%j finds %s', async (q, name) => {
    expect(await names({ q })).toEqual([name]);
  });

  test('puts names before taglines, and taglines before the rest', async () => {
    expect(await names({ q: 'tide' })).toEqual(['Tidewrap', 'Pollen Post', 'Kilnly']);
  });

  test('pages through every kind of match once, with or without a typo', async () => {
    for (const field of ['name', 'tagline', 'traction']) {
      for (let n = 0; n < 8; n++) await server.startup({ [field]: `Quokka ${n}` });
    }
    for (const q of ['quokka', 'qoukka']) {
      const cards = await investor.all('discover', { query: { q } });
      expect(cards).toHaveLength(24);
      expect(new Set(cards.map(({ id }) => id)).size).toBe(24);
    }
  });

  test('keeps that order when a tier has too many matches to sort', async () => {
    const ids = { name: [], tagline: [], traction: [] };
    const counts = { name: 3, tagline: MANY_MATCHES + 5, traction: 14 };
    for (const [field, count] of Object.entries(counts)) {
      for (let n = 0; n < count; n++) {
        ids[field].push((await server.startup({ [field]: `Wombat ${n}` })).id);
      }
    }
    const inOrder = (await investor.all('discover')).map(({ id }) => id);
    const found = await investor.all('discover', { query: { q: 'wombat' } });
    expect(found.map(({ id }) => id)).toEqual(
      Object.values(ids).flatMap((tier) => inOrder.filter((id) => tier.includes(id))),
    );
  });

  test('takes punctuation as text, and finds nothing for a word that is far from all', async () => {
    for (const q of ['%', '_', '\\', "' | !x", 'zzzz:* & (', 'ŉ ½ 🙂', 'xylophone']) {
      expect(await names({ q })).not.toContain('Tidewrap');
    }
  });

  test('answers any text', async () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 8 });
    const answers = async (q) =>
      expect((await investor.attempt('discover', { query: { q } })).status).toBe(200);
    await fc.assert(fc.asyncProperty(text, answers), { seed: 1, numRuns: 60 });
  });

  test('any one slip of the finger can be undone', () => {
    const word = fc.stringMatching(/^[a-z]{4,10}$/);
    const letter = fc.stringMatching(/^[a-z]$/);
    const undone = (meant, place, wrong) => {
      const at = place % (meant.length - 1);
      const [before, after] = [meant.slice(0, at), meant.slice(at + 1)];
      const swapped = before + after[0] + meant[at] + after.slice(1);
      const slips = [
        before + after,
        before + wrong + after,
        before + wrong + meant.slice(at),
        swapped,
      ];
      return slips.every((typed) => typed === meant || oneTypoAway(typed).includes(meant));
    };
    fc.assert(fc.property(word, fc.nat(), letter, undone), { seed: 1 });
  });
});
