import { expect, spyOn, test } from 'bun:test';
import { sql } from 'drizzle-orm';
import { traceOf } from '../src/utils/log';
import { useServer } from './support/server';
import { eventually } from './support/sockets';

const server = useServer({ env: { LOG_LEVEL: 'info' } });

test('a failed query is logged by its code and place, without its parameters', async () => {
  const typed = 'private@example.test\n    at a line that looks like a frame';
  const error = await server.ctx.db.execute(sql`select ${typed}::uuid`).catch((error) => error);
  expect(error.message).toContain('private@example.test');

  const trace = traceOf(error);
  expect(trace.cause.code).toBe('22P02');
  expect(trace.frames.length).toBeGreaterThan(0);
  expect(JSON.stringify(trace)).not.toMatch(/private@|looks like/);
});

test("a request is logged by its route's pattern, without its ids, query, text or caller", async () => {
  const info = spyOn(server.ctx.log, 'info').mockImplementation(() => {});
  const [investor, { id }] = [await server.investor(), await server.startup()];
  await investor.call('discover', { query: { q: 'private search' } });
  await investor.call('saveNote', { params: { id }, body: { text: 'Private note' } });

  await eventually(() =>
    expect(info.mock.calls).toEqual([
      [{ method: 'GET', route: '/discover', status: 200, ms: expect.any(Number) }],
      [{ method: 'PUT', route: '/startups/:id/note', status: 204, ms: expect.any(Number) }],
    ]),
  );
});
