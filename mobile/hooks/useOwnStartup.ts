import type { OwnStartup } from '@founder-video/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { refreshRoute } from '@/services/routeCache';
import { onServerEvent } from '@/services/socket';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useRouteQuery } from './useRouteQuery';

onServerEvent('startup:changed', () => void refreshRoute('getOwnStartup'));

/** Where a founder's startup stands. Each visit asks again, as a revision's video address expires. */
export function useOwnStartup(): UseQueryResult<OwnStartup> {
  const query = useRouteQuery('getOwnStartup', undefined, { staleTime: 0 });
  useRefetchOnFocus(query);
  return query;
}
