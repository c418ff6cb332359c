import { describe, expect, test } from 'bun:test';
import { sql } from 'drizzle-orm';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts';
import { seedDemo } from '../demo/seed';
import { media, startups } from '../src/db/schema';
import { PHOTO_FILE, VIDEO_FILES } from '../src/utils/media-files';
import { useServer } from './support/server';

const server = useServer();
const rows = async (query) => (await server.ctx.db.execute(query)).rows;
const signIn = (email) =>
  server.visitor.attempt('signIn', { body: { email, password: DEMO_PASSWORD } });

describe('the demo seed', () => {
  test('leaves no row or file behind when it fails, and then succeeds', async () => {
    const { db, config } = server.ctx;
    await server.investor({ email: DEMO_ACCOUNTS.staff });
    await expect(seedDemo(server.ctx)).rejects.toThrow();
    expect([await db.$count(startups), await db.$count(media)]).toEqual([0, 0]);
    expect(await readdir(join(config.dataDir, 'media'))).toEqual([]);

    await rows(sql`delete from users`);
    await seedDemo(server.ctx);
    expect(await db.$count(startups)).toBe(13);
  });

  test('has twelve approved, fully written profiles, three of them featured', async () => {
    const live = await rows(sql`
      select name, featured from startups s
      where status = 'live' and jsonb_array_length(captions) > 0
        and exists (select from milestones where startup_id = s.id)
        and exists (select from team_members where startup_id = s.id)
        and exists (select from faqs where startup_id = s.id)
        and exists (select from profile_drafts where startup_id = s.id)
        and exists (select from profile_revisions where startup_id = s.id and state = 'approved')
        and exists (select from users where startup_id = s.id)
        and exists (select from conversations where startup_id = s.id and kind = 'founder_team')
      order by discover_order`);
    expect(live).toHaveLength(12);
    expect(live.filter((row) => row.featured).map((row) => row.name)).toEqual([
      'Tidewrap',
      'Kilnly',
      'Notaro',
    ]);
  });

  test('stores every file of every pitch and attachment', async () => {
    const { db, mediaStore } = server.ctx;
    const items = await db.select().from(media);
    expect(new Set(items.filter((item) => item.updateId).map((item) => item.type))).toEqual(
      new Set(['photo', 'video']),
    );
    for (const { id, type, updateId, width, height, durationSec } of items) {
      for (const file of type === 'video' ? Object.values(VIDEO_FILES) : [PHOTO_FILE]) {
        expect(await mediaStore.size(`${id}/${file}`)).toBeGreaterThan(1000);
      }
      if (!updateId) expect([width, height, Math.round(durationSec)]).toEqual([720, 1280, 16]);
    }
  });

  test('has counters that equal a recount, and nothing dated in the future', async () => {
    const faults = await rows(sql`
      select text from updates u
      where like_count <> (select count(*) from likes where update_id = u.id)
        or comment_count <> (select count(*) from comments where update_id = u.id)
        or like_count = 0 or created_at > now()
      union all select text from comments where created_at > now()
      union all select text from messages where created_at > now() or read_at > now()`);
    expect(faults).toEqual([]);
  });

  test('lets the demo accounts and founders sign in, but no background investor', async () => {
    for (const [role, email] of Object.entries(DEMO_ACCOUNTS)) {
      expect((await signIn(email)).body.user.role).toBe(role);
    }
    expect((await signIn('kilnly@example.test')).body.user.role).toBe('founder');
    expect(
      await rows(
        sql`select email from users where role = 'investor' and password_hash is not null`,
      ),
    ).toEqual([{ email: DEMO_ACCOUNTS.investor }]);
    expect((await signIn('follower-de-1@example.test')).status).toBe(401);
  });
});
