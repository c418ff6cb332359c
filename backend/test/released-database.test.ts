import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { unaccent } from '@electric-sql/pglite/contrib/unaccent';
import { expect, test } from 'bun:test';
import { connectPglite } from '../src/db/pglite';
import { findByEmail } from '../src/services/auth.service';
import { countUnread } from '../src/services/conversation.service';
import { collectOwnData } from '../src/services/export.service';

const FOUNDER_ID = 'f802edf1-2a7c-4575-a02b-488adf7f3d1a';
const STARTUP_ID = '689d9a3c-4da2-446c-ba3d-52609251a428';

// The fixture is a pg_dump of fictional data as release 1.0.0 stored it. It never changes.
test('a database of release 1.0.0 migrates and opens whole', async () => {
  const released = await PGlite.create({ extensions: { pg_trgm, unaccent } });
  await released.exec(await Bun.file(`${import.meta.dirname}/fixtures/database-1.0.0.sql`).text());
  const { db, close } = await connectPglite({ loadDataDir: await released.dumpDataDir('none') });
  await released.close();

  const investor = await findByEmail({ db }, 'fictional-investor@example.test');
  expect(await collectOwnData({ db }, investor.id)).toMatchObject({
    account: { birthDate: '1961-07-23', country: 'DE' },
    follows: [{ startup: 'Fictional Works' }],
    ratings: [{ stars: 4 }],
    fundInterests: [{ level: 'interested', state: 'active' }],
    notes: [{ text: expect.stringContaining('planted note') }],
    messages: [{ text: 'A question' }],
    comments: [{ text: 'A comment' }],
  });
  const founder = { id: FOUNDER_ID, role: 'founder', startupId: STARTUP_ID };
  expect(await countUnread({ db }, founder)).toBe(1);
  await close();
}, 120_000);
