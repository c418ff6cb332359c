import type { Update } from '@founder-video/contract';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { isDeadLink, messageOf } from '@/services/apiError';
import { enqueue, type OutboxEntry } from '@/services/outbox';
import { refreshRoute } from '@/services/routeCache';
import { findListedUpdate, patchListedUpdate, withLike } from '@/services/updateCache';
import { confirm, toast } from '@/store/overlay';
import { useIsOnline } from './useIsOnline';
import { useOutbox } from './useOutbox';
import { usePagedRoute, useRouteMutation, useRouteQuery, type PagedQuery } from './useRouteQuery';
import { useServerEvent } from './useServerEvent';

const PROMPT_DELIVERY_MS = 1_500;

export const useFeed = (): PagedQuery<Update> => usePagedRoute('getFeed', {}, { saved: true });

export const useLikedUpdates = (q = ''): PagedQuery<Update> =>
  usePagedRoute(
    'listLikedUpdates',
    q ? { query: { q } } : {},
    q ? { placeholderData: keepPreviousData } : { saved: true },
  );

export const useStartupUpdates = (id: string): PagedQuery<Update> =>
  usePagedRoute('listStartupUpdates', { params: { id } }, { saved: true });

/** Founders hear of every comment on their startup's updates, so their counts stay current. */
export function useTeamUpdates(id: string): PagedQuery<Update> {
  useServerEvent('comment:new', () => void refreshRoute('listStartupUpdates', { params: { id } }));
  return useStartupUpdates(id);
}

interface OneUpdate {
  query: UseQueryResult<Update>;
  /** What a list already holds, until the server answers. */
  update: Update | undefined;
}

export function useUpdate(id: string): OneUpdate {
  // Not kept after the screen closes, as the lists' copy may by then be newer.
  const query = useRouteQuery('getUpdate', { params: { id } }, { gcTime: 0, staleTime: 0 });
  const { data, error } = query;
  const isGone = isDeadLink(error);

  useEffect(() => {
    if (isGone) patchListedUpdate(id, () => null);
    else if (data) patchListedUpdate(id, () => data);
  }, [id, data, isGone]);

  return { query, update: isGone ? undefined : (data ?? findListedUpdate(id)) };
}

/** The update as it will be once the outbox is sent. What the server refuses drops out again. */
export function useWithUnsent(update: Update): Update {
  const unsent = useOutbox('likeUpdate', 'unlikeUpdate', 'postComment').filter(
    ({ input, refusal }) => input.params.id === update.id && refusal === null,
  );
  return unsent.reduce(
    (shown, { route }) =>
      route === 'postComment'
        ? { ...shown, commentCount: shown.commentCount + 1 }
        : withLike(shown, route === 'likeUpdate'),
    update,
  );
}

/** A like, or its undoing, that is held up. One that goes through at once is never called pending. */
export function useQueuedLike(id: string): OutboxEntry | undefined {
  const unsent = useOutbox('likeUpdate', 'unlikeUpdate').find(
    ({ input }) => input.params.id === id,
  );
  const [lingering] = useDebounce(unsent, PROMPT_DELIVERY_MS);
  return !useIsOnline() || lingering === unsent ? unsent : undefined;
}

export function setLiked(id: string, liked: boolean): void {
  enqueue(liked ? 'likeUpdate' : 'unlikeUpdate', { params: { id } }, { replaces: `like:${id}` });
}

/** Asks first, and answers whether the update was deleted. */
export function useDeleteUpdate(): (id: string) => Promise<boolean> {
  const { mutateAsync } = useRouteMutation('deleteUpdate');
  return async (id) => {
    const isSure = await confirm({
      title: 'Delete this update?',
      message: 'Its photos, videos and comments go with it. This cannot be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!isSure) return false;
    try {
      await mutateAsync({ params: { id } });
    } catch (error) {
      toast(messageOf(error));
      return false;
    }
    patchListedUpdate(id, () => null);
    toast('Update deleted');
    return true;
  };
}
