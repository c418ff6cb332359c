import { COMMENT_LABELS, WORDING, type Page, type Update } from '@founder-video/contract';
import type { Context } from '../context';
import type { ShownUpdate } from '../services/update-list.service';
import { mapPage } from '../utils/paging';
import { mediaItemView, posterAddress, signedMediaItemView } from './media.view';

/** `name` is null once the founder has left the team or closed their account. */
export const founderLabel = (name: string | null): string =>
  name === null ? WORDING.formerTeamMember : name || COMMENT_LABELS.founder;

/** Only its founders read an update of a startup that is not live, and its media needs a signature. */
export const updateView = (ctx: Context, update: ShownUpdate): Update => ({
  id: update.id,
  startup: {
    id: update.startupId,
    name: update.startupName,
    posterUrl: update.isLive && update.pitchMediaId ? posterAddress(update.pitchMediaId) : null,
  },
  author: founderLabel(update.authorName),
  text: update.text,
  media: (update.media ?? []).map((media) =>
    update.isLive ? mediaItemView(media) : signedMediaItemView(ctx, media),
  ),
  likeCount: update.likeCount,
  commentCount: update.commentCount,
  liked: update.liked ?? false,
  canBlockAuthor: update.canBlockAuthor,
  createdAt: update.createdAt.toISOString(),
});

export const updatePageView = (ctx: Context, page: Page<ShownUpdate>): Page<Update> =>
  mapPage(page, (update) => updateView(ctx, update));
