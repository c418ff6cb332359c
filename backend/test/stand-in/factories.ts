import type { ProfileContent } from '@founder-video/contract';
import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '../../demo/accounts';
import type { Context } from '../../src/context';
import * as t from '../../src/db/schema';
import { hashPassword } from '../../src/adapters/passwords';
import { startSession } from '../../src/services/session.service';

let passwordHash: Promise<string> | undefined;

export type TestAccount = t.UserRow & { token: string; password: string };

/** A signed-in account: an investor from Germany unless `values` says otherwise. */
export async function insertAccount(
  ctx: Context,
  values: Partial<t.UserRow> = {},
): Promise<TestAccount> {
  const [user] = await ctx.db
    .insert(t.users)
    .values({
      role: 'investor',
      email: `${randomUUID()}@example.test`,
      passwordHash: await (passwordHash ??= hashPassword(DEMO_PASSWORD)),
      country: 'DE',
      birthDate: '1990-05-17',
      ...values,
    })
    .returning();
  const { token } = await startSession(ctx, user!);
  return { ...user!, token, password: DEMO_PASSWORD };
}

export const sampleProfile = (name = 'Fictional Works'): ProfileContent => ({
  name,
  tagline: 'A fictional startup for tests',
  sector: 'software',
  stage: 'seed',
  country: 'NL',
  problem: 'Small firms lose hours to paperwork.',
  solution: 'Forms that fill themselves in.',
  product: 'A web app.',
  market: 'Small firms in the EU.',
  traction: 'Twelve pilots.',
  milestones: [{ date: '2026-03-01', title: 'First pilot' }],
  team: [{ name: 'Fictional Founder', role: 'CEO' }],
  faqs: [{ question: 'Is it real?', answer: 'No, it is test data.' }],
  captions: [{ start: 0, end: 2, text: 'Hello.' }],
});

/** A ready video with no files behind it. Given an `uploaderId`, null too, it can be claimed. */
export async function insertMedia(
  ctx: Context,
  values: Partial<t.MediaRow> = {},
): Promise<t.MediaRow> {
  const video = { width: 720, height: 1280, durationSec: 20, size: 1000 };
  const claimableUntil = 'uploaderId' in values ? new Date(ctx.now().getTime() + 3_600_000) : null;
  const [media] = await ctx.db
    .insert(t.media)
    .values({ type: 'video', state: 'ready', claimableUntil, ...video, ...values })
    .returning();
  return media!;
}

/** A startup with its draft and team chat: live unless `values` gives another status. */
export async function insertStartup(
  ctx: Context,
  values: Partial<t.StartupRow> = {},
): Promise<t.StartupRow> {
  const content = sampleProfile(values.name);
  const pitchMediaId = values.pitchMediaId ?? (await insertMedia(ctx)).id;
  const status = values.status ?? 'live';
  const approvedAt = status === 'live' || status === 'suspended' ? ctx.now() : null;
  const approval = { approvedAt, wentLiveAt: approvedAt, pitchMediaId: approvedAt && pitchMediaId };
  const [startup] = await ctx.db
    .insert(t.startups)
    .values({ ...content, status, ...approval, ...values })
    .returning();
  const startupId = startup!.id;
  const inOrder = <Item>(items: Item[]) =>
    items.map((item, position) => ({ ...item, position, startupId }));
  await ctx.db.insert(t.milestones).values(inOrder(content.milestones));
  await ctx.db.insert(t.teamMembers).values(inOrder(content.team));
  await ctx.db.insert(t.faqs).values(inOrder(content.faqs));
  await ctx.db.insert(t.profileDrafts).values({ startupId, content, pitchMediaId });
  await ctx.db.insert(t.conversations).values({ startupId, kind: 'founder_team' });
  return startup!;
}
