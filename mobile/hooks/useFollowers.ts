import type { Followers } from '@founder-video/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useRouteQuery } from './useRouteQuery';

/** No event announces a follow or an interest, since its timing could point at a person. */
export function useFollowers(): UseQueryResult<Followers> {
  const query = useRouteQuery('getFollowers', undefined, { saved: true, staleTime: 0 });
  useRefetchOnFocus(query);
  return query;
}
