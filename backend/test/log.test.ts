import { expect, test } from 'bun:test';
import { sql } from 'drizzle-orm';
import { traceOf } from '../src/utils/log';
import { useServer } from './support/server';

const server = useServer();

test('a failed query is logged by its code and place, without its parameters', async () => {
  const typed = 'private@example.test\n    at a line that looks like a frame';
  const error = await server.ctx.db.execute(sql`select ${typed}::uuid`).catch((error) => error);
  expect(error.message).toContain('private@example.test');

  const trace = traceOf(error);
  expect(trace.cause.code).toBe('22P02');
  expect(trace.frames.length).toBeGreaterThan(0);
  expect(JSON.stringify(trace)).not.toMatch(/private@|looks like/);
});
