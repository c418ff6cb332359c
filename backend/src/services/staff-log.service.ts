import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { staffActions } from '../db/schema';
import type { Viewer } from './session.service';

type Entry = Pick<typeof staffActions.$inferInsert, 'action' | 'subjectId' | 'userId' | 'reason'>;

const insertEntry = prepared((db) =>
  db.insert(staffActions).values({
    staffId: sql.placeholder('staffId'),
    action: sql.placeholder('action'),
    subjectId: sql.placeholder('subjectId'),
    userId: sql.placeholder('userId'),
    reason: sql.placeholder('reason'),
  }),
);

/** Call it in the action's own transaction, so that the log misses nothing. */
export async function logStaffAction(ctx: Context, staff: Viewer, entry: Entry): Promise<void> {
  await insertEntry(ctx, {
    subjectId: null,
    userId: null,
    reason: null,
    ...entry,
    staffId: staff.id,
  });
}
