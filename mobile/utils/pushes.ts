import type { NotificationKind, Push } from '@founder-video/contract';

/** A push carries no names or text, so the words are the app's own and safe on a locked phone. */
const KINDS: Record<NotificationKind, { title: string; body: string; folder: string }> = {
  newUpdate: {
    title: 'New update',
    body: 'A startup you follow posted an update.',
    folder: 'update',
  },
  commentReply: { title: 'New reply', body: 'Someone replied to your comment.', folder: 'update' },
  newMessage: { title: 'New message', body: 'You have a new message.', folder: 'conversations' },
  featured: {
    title: 'Newly featured',
    body: 'A startup is now featured. This is not a recommendation.',
    folder: 'startups',
  },
  productNews: {
    title: 'Product news',
    body: 'There is news from the Founder Video team.',
    folder: 'announcements',
  },
};

export function wordingOf({ kind }: Push): { title: string; body: string } {
  const { title, body } = KINDS[kind];
  return { title, body };
}

export function subjectPathOf({ kind, subjectId }: Push): string {
  return `/${KINDS[kind].folder}/${subjectId}`;
}
