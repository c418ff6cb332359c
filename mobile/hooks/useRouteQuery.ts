import type { Page, RouteInput, RouteName, RouteOutput } from '@founder-video/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryFunctionContext,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { pagedKey, routeKey, type PagedItem, type PagedRouteName } from '@/services/routeCache';

interface CacheOptions {
  /** Keeps the answer, or a list's first page, on the phone for offline use. */
  saved?: boolean;
  /** Fetches again whenever the socket connects, to catch up on missed events. On by default. */
  live?: boolean;
}

function withCaching<Options>({ saved = false, live = true, ...options }: CacheOptions & Options) {
  return { meta: { saved, live }, ...(saved && { gcTime: Infinity }), ...options };
}

export function useRouteQuery<N extends RouteName, Data = RouteOutput<N>>(
  name: N,
  input?: RouteInput<N>,
  options: CacheOptions &
    Omit<UseQueryOptions<RouteOutput<N>, Error, Data>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: routeKey(name, input),
    queryFn: ({ signal }) => api(name, input, { signal }),
    ...withCaching(options),
  });
}

type Cursor = string | undefined;
type PagedOptions<Answer> = Omit<
  UseInfiniteQueryOptions<Answer, Error, InfiniteData<Answer>, QueryKey, Cursor>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

export type PagedQuery<Item, Answer = unknown> = UseInfiniteQueryResult<InfiniteData<Answer>> & {
  items: Item[];
};

function pagesOf<N extends PagedRouteName>(name: N, input?: RouteInput<N>) {
  return {
    queryKey: pagedKey(name, input),
    queryFn: ({ pageParam: cursor, signal }: QueryFunctionContext<QueryKey, Cursor>) => {
      const { query, ...rest } = (input ?? {}) as { query?: object };
      return api(name, { ...rest, query: { ...query, cursor } } as RouteInput<N>, { signal });
    },
    initialPageParam: undefined as Cursor,
    getNextPageParam: (answer: RouteOutput<N>) => (answer as Page<unknown>).nextCursor,
  };
}

/** Fetches a list's first page ahead of its screen, unless it is cached. */
export function prefetchPagedRoute<N extends PagedRouteName>(name: N, input: RouteInput<N>): void {
  void queryClient.prefetchInfiniteQuery({ ...pagesOf(name, input), staleTime: Infinity });
}

/** A list route, with the items of all loaded pages in `items`. */
export function usePagedRoute<N extends PagedRouteName>(
  name: N,
  input?: RouteInput<N>,
  options: CacheOptions & PagedOptions<RouteOutput<N>> = {},
): PagedQuery<PagedItem<N>, RouteOutput<N>> {
  const query = useInfiniteQuery({ ...pagesOf(name, input), ...withCaching(options) });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap((answer) => (answer as Page<PagedItem<N>>).items) ?? [],
    [pages],
  );
  return { ...query, items };
}

/** A call that fails at once when offline. What may wait for a connection goes in the outbox. */
export function useRouteMutation<N extends RouteName, Context = unknown>(
  name: N,
  options?: Omit<UseMutationOptions<RouteOutput<N>, Error, RouteInput<N>, Context>, 'mutationFn'>,
): UseMutationResult<RouteOutput<N>, Error, RouteInput<N>, Context> {
  return useMutation({ mutationFn: (input) => api(name, input), ...options });
}
