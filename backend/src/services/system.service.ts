import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../utils/refusal';

export async function checkDatabase(ctx: Context): Promise<void> {
  await ctx.db.execute(sql`select 1`).catch(() => {
    throw new Refusal('unavailable', 'The database cannot be reached.');
  });
}
