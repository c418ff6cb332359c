import { notificationPrefsSchema, type NotificationKind } from '@founder-video/contract';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { follows, notificationPrefs, users } from '../db/schema';
import { hasBlocked } from './visibility';

const BATCH_SIZE = 1000;

const audienceId = sql.placeholder('audienceId');

const prefOf = (kind: SQLWrapper): SQL =>
  sql`case ${kind}::text ${sql.join(
    notificationPrefsSchema
      .keyof()
      .options.map((name) => sql`when ${sql.raw(`'${name}'`)} then ${notificationPrefs[name]} `),
  )} end`;

/**
 * The one place that decides who is notified: preference on, and sender not blocked. It reads a
 * row of `users` joined to its `notification_prefs`.
 */
export const isNotified = (kind: SQLWrapper, senderId: SQLWrapper): SQL =>
  sql`(${prefOf(kind)} and ${users.status} = 'active' and ${users.id} is distinct from ${senderId}
    and not ${hasBlocked(users.id, senderId)})`;

const recipientsAmong = (audience: SQL | undefined) =>
  prepared((db) =>
    db
      .select({ id: users.id })
      .from(users)
      .innerJoin(notificationPrefs, eq(notificationPrefs.userId, users.id))
      .where(and(audience, isNotified(sql.placeholder('kind'), sql.placeholder('senderId')))),
  );

const RECIPIENTS = {
  user: recipientsAmong(eq(users.id, audienceId)),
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
  /** The user, or the startup whose followers are meant. */
  audienceId?: string;
}

/** Call it for a person or the staff; queue the `notify` job for a large audience. */
export async function notify(ctx: Context, notification: Notification): Promise<void> {
  const { kind, subjectId, audience, audienceId, senderId = null } = notification;
  const recipients = await RECIPIENTS[audience](ctx, { kind, audienceId, senderId });
  for (let start = 0; start < recipients.length; start += BATCH_SIZE) {
    const batch = recipients.slice(start, start + BATCH_SIZE);
    await Promise.all(batch.map(({ id }) => ctx.push.send(id, kind, { subjectId })));
  }
}
