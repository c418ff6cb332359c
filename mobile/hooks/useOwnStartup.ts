import type { OwnStartup } from '@founder-video/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useRouteQuery } from './useRouteQuery';

const RECHECK_MS = 30_000;

/** Where a founder's startup stands. No event tells of a change, so it is asked for again. */
export function useOwnStartup(): UseQueryResult<OwnStartup> {
  const query = useRouteQuery('getOwnStartup', undefined, {
    staleTime: 0,
    refetchInterval: RECHECK_MS,
  });
  useRefetchOnFocus(query);
  return query;
}
