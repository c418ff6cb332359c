import type { Comment } from '@founder-video/contract';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { messageOf } from '@/services/apiError';
import { enqueue, onDelivered } from '@/services/outbox';
import { refreshRoute, removePagedItem } from '@/services/routeCache';
import { watchUpdate } from '@/services/socket';
import { confirm, toast } from '@/store/overlay';
import { commentRows, inThreadOrder, type CommentRow } from '@/utils/commentRows';
import { useOutbox } from './useOutbox';
import { usePagedRoute, useRouteMutation, type PagedQuery } from './useRouteQuery';

interface Comments {
  query: PagedQuery<Comment>;
  rows: CommentRow[];
  /** Answers the id of the row that the comment will have. */
  send: (text: string, parentId?: string) => string;
  remove: (commentId: string) => Promise<void>;
}

export function useComments(id: string): Comments {
  const params = { id };
  const query = usePagedRoute('listComments', { params }, { saved: true, staleTime: 0 });
  const outbox = useOutbox('postComment');
  useFocusEffect(useCallback(() => watchUpdate(id), [id]));

  // In a long thread, what one has just written lies beyond the pages that are loaded.
  const [justSent, setJustSent] = useState<Comment[]>([]);
  useEffect(
    () =>
      onDelivered('postComment', (comment, { input }) => {
        if (input.params.id === id) setJustSent((sent) => [...sent, comment]);
      }),
    [id],
  );

  const { items, hasNextPage, isPending } = query;
  const rows = useMemo(() => {
    const last = items.at(-1);
    const isUnloaded = (comment: Comment) =>
      last ? hasNextPage && inThreadOrder(comment, last) > 0 : isPending;
    const unsent = outbox.filter(({ input }) => input.params.id === id);
    return commentRows(
      [...items, ...justSent.filter(isUnloaded)],
      unsent,
      hasNextPage ? last : undefined,
    );
  }, [id, items, hasNextPage, isPending, justSent, outbox]);

  function send(text: string, parentId?: string) {
    const clientId = randomUUID();
    enqueue('postComment', { params, body: { clientId, text, parentId } });
    return clientId;
  }

  const deletion = useRouteMutation('deleteComment', {
    onError: (error) => toast(messageOf(error)),
    onSuccess: (_, input) => {
      setJustSent((sent) => sent.filter((comment) => comment.id !== input.params.id));
      removePagedItem('listComments', input.params.id);
      void refreshRoute('getUpdate', { params });
    },
  });

  async function remove(commentId: string) {
    const isSure = await confirm({
      title: 'Delete your comment?',
      message: 'Replies to it stay. This cannot be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (isSure) deletion.mutate({ params: { id: commentId } });
  }

  return { query, rows, send, remove };
}
