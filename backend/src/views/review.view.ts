import {
  statusAfter,
  type OwnStartup,
  type Review,
  type ReviewItem,
} from '@founder-video/contract';
import type { Context } from '../context';
import type { RevisionRow } from '../db/schema';
import type { OwnStartupRow } from '../services/approval.service';
import type { QueueRow, ReviewRow, StandingRow } from '../services/review-queue.service';
import { signedPitchView } from './media.view';

const standingView = (startup: StandingRow) => ({
  id: startup.id,
  name: startup.name,
  tagline: startup.tagline,
  status: startup.status,
  featured: startup.featured,
  featuredRank: startup.featuredRank,
  createdAt: startup.createdAt.toISOString(),
});

const revisionView = (revision: Pick<RevisionRow, 'id' | 'state' | 'note' | 'createdAt'>) => ({
  id: revision.id,
  state: revision.state,
  note: revision.note,
  createdAt: revision.createdAt.toISOString(),
});

export const reviewItemView = (row: QueueRow): ReviewItem => ({
  ...standingView(row),
  hasFounders: row.hasFounders,
  revisionState: row.revisionState,
});

/** A founder's own address is left out: it would show staff who had needed another one. */
export const reviewView = (ctx: Context, row: ReviewRow): Review => ({
  ...standingView(row),
  suspensionReason: row.suspensionReason,
  contact: row.contact && { name: row.contact.name, email: row.contact.email },
  draft: { version: row.version, content: row.content, pitch: signedPitchView(ctx, row.pitch) },
  revision: row.revision && revisionView(row.revision),
  founders: row.founders.map(({ id, displayName }) => ({ id, displayName })),
  invitations: row.invitations.map(({ id, email, expiresAt }) => ({
    id,
    email,
    expiresAt: expiresAt.toISOString(),
  })),
});

export const ownStartupView = (
  ctx: Context,
  { revision, pitch, ...startup }: OwnStartupRow,
): OwnStartup => ({
  id: startup.id,
  name: startup.name,
  status: startup.status,
  suspensionReason: startup.suspensionReason,
  revision: revision &&
    pitch && {
      ...revisionView(revision),
      content: revision.snapshot,
      pitch: signedPitchView(ctx, pitch),
      awaitsDecision: revision.state === 'sent' && !!statusAfter('approve', startup.status),
    },
});
