import { timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();

// Milliseconds, like a JavaScript date, so that a cursor names a row exactly.
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const instantNow = () => instant().notNull().defaultNow();

/** A reference whose row is deleted along with its target. */
export const belongsTo = (target: () => AnyPgColumn) =>
  uuid().notNull().references(target, { onDelete: 'cascade' });

/** A reference whose row outlives its target. */
export const refersTo = (target: () => AnyPgColumn) =>
  uuid().references(target, { onDelete: 'set null' });
