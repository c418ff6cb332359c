import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { likes, updates } from '../db/schema';
import { found } from '../utils/refusal';
import type { Viewer } from './session.service';
import { readableUpdate, viewerId, viewerValues } from './update-list.service';
import { stillActive } from './visibility';

const insertLike = prepared((db) => {
  const target = db.$with('target', {}).as(sql`select ${updates.id} from ${readableUpdate}`);
  const liked = db.$with('liked', {}).as(sql`
    insert into ${likes} (user_id, update_id)
    select ${viewerId}, id from target where ${stillActive(viewerId)}
    on conflict do nothing`);
  return db
    .with(target, liked)
    .select({ id: sql<string>`id` })
    .from(sql`target`);
});

const deleteLike = prepared((db) =>
  db
    .delete(likes)
    .where(and(eq(likes.userId, viewerId), eq(likes.updateId, sql.placeholder('id')))),
);

export async function like(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const [update] = await insertLike(ctx, { ...viewerValues(viewer), id });
  found(update, 'update');
}

/** Works on an update that has since been hidden, too. */
export async function unlike(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  await deleteLike(ctx, { ...viewerValues(viewer), id });
}
