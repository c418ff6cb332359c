import { expect, test } from 'bun:test';
import { deleteClosedAccounts } from '../src/services/closure.service';
import { useServer } from './support/server';
import { buildWorld } from './support/world';

const server = useServer();
const DAY = 86_400_000;
const rowsOf = async (query) => (await server.ctx.db.execute(query)).rows;

async function everythingStored() {
  const tables = await rowsOf(`select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'pgboss')`);
  const contents = await Promise.all(
    tables.map(({ name }) => rowsOf(`select t::text from ${name} t`)),
  );
  const files = await Array.fromAsync(new Bun.Glob('media/**').scan(server.ctx.config.dataDir));
  return JSON.stringify([contents, files]);
}

test('14 days after closure, no table or stored file names the person', async () => {
  const { investor, ids } = await buildWorld(server);
  const text = `Typed ${crypto.randomUUID()}`;
  const written = (id) => ({ params: { id }, body: { clientId: crypto.randomUUID(), text } });
  await investor.call('sendMessage', written(ids.conversations));
  await investor.call('postComment', written(ids.updates));
  await server.visitor.call('requestLink', { body: { email: investor.email } });
  await server.settleJobs();
  await investor.call('closeAccount', { body: { confirm: 'CLOSE' } });

  server.advanceClock(13 * DAY);
  await deleteClosedAccounts(server.ctx);
  expect(await everythingStored()).toContain(investor.id);

  server.advanceClock(DAY);
  await deleteClosedAccounts(server.ctx);
  const stored = await everythingStored();
  // Another planted investor shares the birth date.
  const traces = [text, ...investor.secrets.filter((secret) => secret !== investor.birthDate)];
  expect(traces.filter((trace) => stored.includes(trace))).toEqual([]);
});
