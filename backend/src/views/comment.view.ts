import { COMMENT_LABELS, type Comment } from '@founder-video/contract';
import type { ShownComment } from '../services/comment-list.service';
import { founderLabel } from './update.view';

/** What everyone but its author sees above a comment. */
export const commentAuthorLabel = (
  comment: Pick<ShownComment, 'isFounder' | 'founderName' | 'investorNumber'>,
): string =>
  comment.isFounder ? founderLabel(comment.founderName) : `Investor ${comment.investorNumber}`;

export function commentView(comment: ShownComment, viewerId: string): Comment {
  const mine = comment.authorId === viewerId;
  return {
    id: comment.id,
    clientId: mine ? comment.clientId : null,
    parentId: comment.parentId,
    thread: comment.thread,
    position: comment.position,
    author: mine ? COMMENT_LABELS.own : commentAuthorLabel(comment),
    isFounder: comment.isFounder,
    mine,
    text: comment.text,
    createdAt: comment.createdAt.toISOString(),
  };
}
