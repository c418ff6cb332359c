import type { Page, RouteRequest } from '@founder-video/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import * as t from '../db/schema';
import { olderThanCursor, PAGE_LIMIT, readTimeCursor, toPage } from '../utils/paging';
import { found } from '../utils/refusal';
import { hasFounders } from './conversation-access';

const { id, name, tagline, status, featured, featuredRank, createdAt } = t.startups;
const standing = { id, name, tagline, status, featured, featuredRank, createdAt };
export type StandingRow = Pick<t.StartupRow, keyof typeof standing>;

const latestRevision = (db: Database) =>
  db
    .select({
      id: t.profileRevisions.id,
      state: t.profileRevisions.state,
      note: t.profileRevisions.note,
      createdAt: t.profileRevisions.createdAt,
    })
    .from(t.profileRevisions)
    .where(eq(t.profileRevisions.startupId, id))
    .orderBy(desc(t.profileRevisions.number))
    .limit(1)
    .as('revision');

const queueWhere = (filter?: SQL) =>
  prepared((db) => {
    const revision = latestRevision(db);
    return db
      .select({
        ...standing,
        hasFounders,
        revisionState: revision.state,
      })
      .from(t.startups)
      .leftJoinLateral(revision, sql`true`)
      .where(and(filter, olderThanCursor(createdAt, id)))
      .orderBy(desc(createdAt), desc(id))
      .limit(PAGE_LIMIT);
  });

const selectAll = queueWhere();
const selectByStatus = queueWhere(eq(status, sql.placeholder('status')));
export type QueueRow = Awaited<ReturnType<typeof selectAll>>[number];

export async function listReviews(
  ctx: Context,
  query: RouteRequest<'listReviews'>['query'],
): Promise<Page<QueueRow>> {
  const select = query.status ? selectByStatus : selectAll;
  const rows = await select(ctx, { ...readTimeCursor(query.cursor), status: query.status });
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

const startupId = sql.placeholder('startupId');

const selectReview = prepared((db) => {
  const revision = latestRevision(db);
  return db
    .select({
      ...standing,
      suspensionReason: t.startups.suspensionReason,
      version: t.profileDrafts.version,
      content: t.profileDrafts.content,
      pitch: t.media,
      contact: { name: t.applications.contactName, email: t.applications.contactEmail },
      revision: {
        id: revision.id,
        state: revision.state,
        note: revision.note,
        createdAt: revision.createdAt,
      },
    })
    .from(t.startups)
    .innerJoin(t.profileDrafts, eq(t.profileDrafts.startupId, id))
    .innerJoin(t.media, eq(t.media.id, t.profileDrafts.pitchMediaId))
    .leftJoin(t.applications, eq(t.applications.startupId, id))
    .leftJoinLateral(revision, sql`true`)
    .where(eq(id, startupId));
});

const selectFounders = prepared((db) =>
  db
    .select({ id: t.users.id, displayName: t.users.displayName })
    .from(t.users)
    .where(eq(t.users.startupId, startupId))
    .orderBy(t.users.createdAt),
);

const selectInvitations = prepared((db) =>
  db
    .select()
    .from(t.invitations)
    .where(eq(t.invitations.startupId, startupId))
    .orderBy(t.invitations.createdAt),
);

export async function getReview(ctx: Context, startupId: string) {
  const [[review], founders, invitations] = await Promise.all([
    selectReview(ctx, { startupId }),
    selectFounders(ctx, { startupId }),
    selectInvitations(ctx, { startupId }),
  ]);
  return { ...found(review, 'startup'), founders, invitations };
}
export type ReviewRow = Awaited<ReturnType<typeof getReview>>;
