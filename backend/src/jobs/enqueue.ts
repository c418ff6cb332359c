import { sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import type { Context } from '../context';
import type { JobName, JobPayloads } from './job';

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueue<Name extends JobName>(
  ctx: Context,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await ctx.jobs.send(name, payload, { db: fromDrizzle(ctx.db, sql) });
}
