import type { RemovalNotice } from '@founder-video/contract';
import { useState } from 'react';
import { refreshRoute } from '@/services/routeCache';
import { usePagedRoute, useRouteMutation } from './useRouteQuery';
import { useServerEvent } from './useServerEvent';

/** The next notice that the person has not read. One that fails to be marked returns next launch. */
export function useUnreadNotice(): [RemovalNotice | undefined, markRead: (id: string) => void] {
  const { items } = usePagedRoute('listNotices');
  const [readIds, setReadIds] = useState<string[]>([]);
  const refresh = () => void refreshRoute('listNotices');
  const { mutate } = useRouteMutation('readNotice', { onSuccess: refresh });
  useServerEvent('notice:new', refresh);

  function markRead(id: string) {
    setReadIds((ids) => [...ids, id]);
    mutate({ params: { id } });
  }

  return [items.find(({ id }) => !readIds.includes(id)), markRead];
}
