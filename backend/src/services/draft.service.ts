import { profileContentSchema, type CaptionCue, type RouteRequest } from '@founder-video/contract';
import { eq, sql } from 'drizzle-orm';
import { readCaptions } from '../adapters/captions';
import type { Context } from '../context';
import { profileDrafts, profileRevisions, startups } from '../db/schema';
import { found, Refusal } from '../utils/refusal';
import type { Viewer } from './session.service';
import { logStaffAction } from './staff-log.service';
import { takeStep, withStartup } from './startup-flow.service';
import { claimUploads } from './upload-claim.service';

async function draftAt(ctx: Context, startupId: string, version: number) {
  const [row] = await ctx.db
    .select()
    .from(profileDrafts)
    .where(eq(profileDrafts.startupId, startupId));
  const draft = found(row, 'draft');
  if (draft.version !== version) {
    throw new Refusal(
      'conflict',
      'Someone saved this draft after you opened it. Check their changes.',
    );
  }
  return draft;
}

export const saveDraft = (
  ctx: Context,
  staff: Viewer,
  startupId: string,
  { version, content, pitchUploadId }: RouteRequest<'saveDraft'>['body'],
): Promise<number> =>
  withStartup(ctx, startupId, async (ctx, startup) => {
    const draft = await draftAt(ctx, startupId, version);
    const pitchMediaId = pitchUploadId ?? draft.pitchMediaId;
    if (pitchMediaId !== draft.pitchMediaId) {
      await claimUploads(ctx, staff.id, [pitchMediaId], { type: 'video' });
    }
    await ctx.db
      .update(profileDrafts)
      .set({ content, pitchMediaId, version: version + 1 })
      .where(eq(profileDrafts.startupId, startupId));
    // Until a startup has been live, only staff and its founders see the name it goes by.
    if (!startup.wentLiveAt) {
      const { name, tagline } = content;
      await ctx.db.update(startups).set({ name, tagline }).where(eq(startups.id, startupId));
    }
    await logStaffAction(ctx, staff, { action: 'save_draft', subjectId: startupId });
    return version + 1;
  });

export const sendForApproval = (
  ctx: Context,
  staff: Viewer,
  startupId: string,
  version: number,
): Promise<void> =>
  withStartup(ctx, startupId, async (ctx, startup) => {
    const { content: snapshot, pitchMediaId } = await draftAt(ctx, startupId, version);
    await takeStep(ctx, startup, 'sendForApproval');
    const number = sql`(select coalesce(max(number), 0) + 1 from ${profileRevisions}
      where startup_id = ${startupId})`;
    await ctx.db.insert(profileRevisions).values({ startupId, number, snapshot, pitchMediaId });
    await logStaffAction(ctx, staff, { action: 'send_for_approval', subjectId: startupId });
  });

export const captionsFrom = async (file: Uint8Array): Promise<CaptionCue[]> =>
  profileContentSchema.shape.captions.parse(await readCaptions(file));
