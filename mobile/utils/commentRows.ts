import type { Comment } from '@founder-video/contract';
import type { OutboxEntry } from '@/store/outbox';

export type UnsentComment = OutboxEntry<'postComment'>;

export type CommentRow = { id: string; isReply: boolean } & (
  | { kind: 'sent'; comment: Comment }
  | { kind: 'unsent'; entry: UnsentComment }
  /** Stands in for a deleted or hidden comment whose replies remain. */
  | { kind: 'gone' }
  /** Stands in for the pages that are not loaded. */
  | { kind: 'more' }
);

export const inThreadOrder = (a: Comment, b: Comment): number =>
  a.thread - b.thread || a.position - b.position;

/**
 * The thread as drawn. An unsent comment stands where it will once it is delivered. `cutAfter` is
 * the last loaded comment, when more follow it.
 */
export function commentRows(
  comments: Comment[],
  unsent: UnsentComment[],
  cutAfter?: Comment,
): CommentRow[] {
  const byId = new Map(comments.map((comment) => [comment.id, comment]));
  const delivered = new Set(comments.map(({ clientId }) => clientId));
  const threads = new Map<number, CommentRow[]>();

  for (const comment of [...byId.values()].sort(inThreadOrder)) {
    const { thread, position } = comment;
    const rows = threads.get(thread) ?? [];
    const isReply = position > 0;
    if (isReply && rows.length === 0) {
      rows.push({ kind: 'gone', id: `gone-${thread}`, isReply: false });
    }
    rows.push({ kind: 'sent', id: comment.clientId ?? comment.id, isReply, comment });
    if (comment.id === cutAfter?.id) rows.push({ kind: 'more', id: 'more', isReply: false });
    threads.set(thread, rows);
  }

  const last: CommentRow[] = [];
  for (const entry of unsent) {
    const { clientId, parentId } = entry.input.body;
    if (delivered.has(clientId)) continue;
    const parent = parentId ? byId.get(parentId) : undefined;
    const rows = (parent && threads.get(parent.thread)) ?? last;
    rows.push({ kind: 'unsent', id: clientId, isReply: rows !== last, entry });
  }
  return [...threads.values(), last].flat();
}
