import type { Application } from '@founder-video/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { applications, profileDrafts, startups } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { Refusal } from '../utils/refusal';
import { applicationReceivedMail } from '../views/mail.view';
import { APPLICANT, claimUploads } from './upload-claim.service';

/** Bounds what people without an account can store for good. */
export const MOST_WAITING_APPLICATIONS = 500;

export const submitApplication = (ctx: Context, application: Application): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const { clientId, contactName, contactEmail, pitchUploadId, ...profile } = application;
    // A repeat that arrives while the first is being saved waits here, then finds it.
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${clientId}))`);
    if (await ctx.db.$count(applications, eq(applications.clientId, clientId))) return;

    const waiting = await ctx.db.$count(startups, eq(startups.status, 'applied'));
    if (waiting >= MOST_WAITING_APPLICATIONS) {
      const message = `${MOST_WAITING_APPLICATIONS} applications are waiting, which is our limit. Try again in a few days.`;
      throw new Refusal('rate_limited', message);
    }
    await claimUploads(ctx, APPLICANT, [pitchUploadId], { type: 'video' });

    const startupId = crypto.randomUUID();
    const content = { milestones: [], team: [], faqs: [], captions: [], ...profile };
    await ctx.db.insert(startups).values({ id: startupId, ...content });
    await ctx.db.insert(profileDrafts).values({ startupId, content, pitchMediaId: pitchUploadId });
    await ctx.db.insert(applications).values({ startupId, clientId, contactName, contactEmail });
    await enqueue(ctx, 'confirm-application', { startupId });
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
