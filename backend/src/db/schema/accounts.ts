import { ROLES, USER_STATUSES } from '@founder-video/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  char,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, instant, instantNow, randomId, refersTo } from './columns';
import { startups } from './startups';

export const role = pgEnum('role', ROLES);
export const userStatus = pgEnum('user_status', USER_STATUSES);

export const users = pgTable(
  'users',
  {
    id: randomId(),
    role: role().notNull(),
    /** Null once the account is closing, which frees the address. */
    email: text().unique(),
    emailProvenAt: instant(),
    passwordHash: text(),
    displayName: text().notNull().default(''),
    country: char({ length: 2 }).notNull(),
    birthDate: date().notNull(),
    /** The startup of a founder; null once they have left its team. */
    startupId: refersTo(() => startups.id),
    status: userStatus().notNull().default('active'),
    /** How staff refer to a suspended account without learning its id. */
    suspensionId: uuid().unique(),
    suspensionReason: text(),
    suspendedAt: instant(),
    closeRequestedAt: instant(),
    createdAt: instantNow(),
  },
  (t) => [
    index()
      .on(t.startupId)
      .where(sql`${t.startupId} is not null`),
    index()
      .on(t.closeRequestedAt)
      .where(sql`${t.closeRequestedAt} is not null`),
    index()
      .on(t.role)
      .where(sql`${t.role} = 'staff'`),
    index()
      .on(t.suspendedAt, t.suspensionId)
      .where(sql`${t.status} = 'suspended'`),
    check('only_founders_have_a_startup', sql`${t.startupId} is null or ${t.role} = 'founder'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const notificationPrefs = pgTable(
  'notification_prefs',
  {
    userId: belongsTo(() => users.id).primaryKey(),
    newUpdate: boolean().notNull().default(true),
    commentReply: boolean().notNull().default(true),
    newMessage: boolean().notNull().default(true),
    featured: boolean().notNull().default(false),
    productNews: boolean().notNull().default(false),
    pushToken: text(),
  },
  (t) => [
    index()
      .on(t.pushToken)
      .where(sql`${t.pushToken} is not null`),
  ],
);
export type NotificationPrefsRow = typeof notificationPrefs.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    userId: belongsTo(() => users.id),
    /** Set by a mailed link, which proves enough to choose a new password. */
    maySetPasswordUntil: instant(),
    createdAt: instantNow(),
  },
  (t) => [index().on(t.userId), index().on(t.createdAt)],
);

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    userId: belongsTo(() => users.id),
    codeHash: text().notNull(),
    codeAttempts: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: randomId(),
    email: text().notNull(),
    role: role().notNull(),
    startupId: uuid().references(() => startups.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
    createdAt: instantNow(),
  },
  (t) => [
    index().on(t.startupId),
    index().on(t.email),
    check('founders_join_a_startup', sql`(${t.role} = 'founder') = (${t.startupId} is not null)`),
  ],
);
