import type { Application, ProfileContent } from '@founder-video/contract';
import { eq, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../context';
import { applications, profileDrafts, staffActions, startups } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { fieldRefusal, found, Refusal } from '../utils/refusal';
import { applicationReceivedMail } from '../views/mail.view';
import { withStartup } from './startup-flow.service';
import { APPLICANT, claimUploads } from './upload-claim.service';

/** Bounds what people without an account can store for good. */
export const MOST_WAITING_APPLICATIONS = 500;

interface Submission {
  contact: { contactName: string; contactEmail: string };
  content: ProfileContent;
  pitchMediaId: string;
}

/** Sent again with the same `clientId`, it corrects the first one and never files a second. */
export const submitApplication = (ctx: Context, application: Application): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const { clientId, contactName, contactEmail, pitchUploadId, ...profile } = application;
    const submission = {
      contact: { contactName, contactEmail },
      content: { milestones: [], team: [], faqs: [], captions: [], ...profile },
      pitchMediaId: pitchUploadId,
    };
    // A repeat that arrives while the first is being saved waits here, then finds it.
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${clientId}))`);
    const [first] = await ctx.db
      .select()
      .from(applications)
      .where(eq(applications.clientId, clientId));
    await (first ? correct(ctx, first.startupId, submission) : file(ctx, clientId, submission));
  });

async function file(
  ctx: Context,
  clientId: string,
  { contact, content, pitchMediaId }: Submission,
): Promise<void> {
  const waiting = await ctx.db.$count(startups, eq(startups.status, 'applied'));
  if (waiting >= MOST_WAITING_APPLICATIONS) {
    const message = `${MOST_WAITING_APPLICATIONS} applications are waiting, which is our limit. Try again in a few days.`;
    throw new Refusal('rate_limited', message);
  }
  await claimUploads(ctx, APPLICANT, [pitchMediaId], { type: 'video' });

  const startupId = crypto.randomUUID();
  await ctx.db.insert(startups).values({ id: startupId, ...content });
  await ctx.db.insert(profileDrafts).values({ startupId, content, pitchMediaId });
  await ctx.db.insert(applications).values({ startupId, clientId, ...contact });
  await enqueue(ctx, 'confirm-application', { startupId });
}

async function submissionOf(ctx: Context, startupId: string): Promise<Submission> {
  const [submission] = await ctx.db
    .select({
      contact: { contactName: applications.contactName, contactEmail: applications.contactEmail },
      content: profileDrafts.content,
      pitchMediaId: profileDrafts.pitchMediaId,
    })
    .from(applications)
    .innerJoin(profileDrafts, eq(profileDrafts.startupId, applications.startupId))
    .where(eq(applications.startupId, startupId));
  return found(submission, 'application');
}

const correct = (ctx: Context, startupId: string, submission: Submission): Promise<void> =>
  withStartup(ctx, startupId, async (ctx, { status }) => {
    const before = await submissionOf(ctx, startupId);
    if (isDeepStrictEqual(submission, before)) return;
    // Staff can edit a draft before they pick it up, and their work must not be overwritten.
    const hasBegun =
      status !== 'applied' ||
      (await ctx.db.$count(staffActions, eq(staffActions.subjectId, startupId)));
    if (hasBegun) {
      const message =
        'Your application did reach us and its review has begun, so later edits were not added. You can tell the team about them once you are invited to the app.';
      throw fieldRefusal('conflict', 'clientId', message);
    }

    const { contact, content, pitchMediaId } = submission;
    if (pitchMediaId !== before.pitchMediaId) {
      await claimUploads(ctx, APPLICANT, [pitchMediaId], { type: 'video' });
    }
    await ctx.db.update(startups).set(content).where(eq(startups.id, startupId));
    await ctx.db
      .update(profileDrafts)
      .set({ content, pitchMediaId, version: sql`${profileDrafts.version} + 1` })
      .where(eq(profileDrafts.startupId, startupId));
    await ctx.db.update(applications).set(contact).where(eq(applications.startupId, startupId));
    if (contact.contactEmail !== before.contact.contactEmail) {
      await enqueue(ctx, 'confirm-application', { startupId });
    }
  });

export async function confirmApplication(
  ctx: Context,
  { startupId }: { startupId: string },
): Promise<void> {
  const [application] = await ctx.db
    .select()
    .from(applications)
    .where(eq(applications.startupId, startupId));
  if (application) await ctx.mailer.send(applicationReceivedMail(application.contactEmail));
}
