import { notificationPrefsSchema, type NotificationKind } from '@founder-video/contract';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { follows, notificationPrefs, users } from '../db/schema';
import { hasBlocked } from './visibility';

const BATCH_SIZE = 1000;

const audienceId = sql.placeholder('audienceId');
const senderId = sql.placeholder('senderId');

const wantsKind = sql`case ${sql.placeholder('kind')}::text ${sql.join(
  notificationPrefsSchema
    .keyof()
    .options.map((kind) => sql`when ${sql.raw(`'${kind}'`)} then ${notificationPrefs[kind]} `),
)} end`;

/** The one place that decides who is notified: preference on, and sender not blocked. */
const recipientsAmong = (audience: SQL | undefined) =>
  prepared((db) =>
    db
      .select({ id: users.id })
      .from(users)
      .innerJoin(notificationPrefs, eq(notificationPrefs.userId, users.id))
      .where(
        and(
          audience,
          wantsKind,
          eq(users.status, 'active'),
          sql`${users.id} is distinct from ${senderId}`,
          not(hasBlocked(users.id, senderId)),
        ),
      ),
  );

const RECIPIENTS = {
  user: recipientsAmong(eq(users.id, audienceId)),
  founders: recipientsAmong(eq(users.startupId, audienceId)),
  followers: recipientsAmong(
    sql`${users.id} in (select ${follows.userId} from ${follows}
      where ${eq(follows.startupId, audienceId)})`,
  ),
  staff: recipientsAmong(sql`${users.role} = 'staff'`),
  everyone: recipientsAmong(undefined),
};

export interface Notification {
  kind: NotificationKind;
  subjectId: string;
  senderId?: string;
  audience: keyof typeof RECIPIENTS;
  /** The user, or the startup whose founders or followers are meant. */
  audienceId?: string;
}

/** Call it for a person or a team; queue the `notify` job for a large audience. */
export async function notify(ctx: Context, notification: Notification): Promise<void> {
  const { kind, subjectId, audience, audienceId, senderId = null } = notification;
  const recipients = await RECIPIENTS[audience](ctx, { kind, audienceId, senderId });
  for (let start = 0; start < recipients.length; start += BATCH_SIZE) {
    const batch = recipients.slice(start, start + BATCH_SIZE);
    await Promise.all(batch.map(({ id }) => ctx.push.send(id, kind, { subjectId })));
  }
}
