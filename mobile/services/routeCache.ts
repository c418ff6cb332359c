import type { RouteInput, RouteName, RouteOutput } from '@founder-video/contract';
import type { InfiniteData, Query, QueryFilters, QueryKey } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './queryClient';

export type PagedRouteName = {
  [N in RouteName]: RouteOutput<N> extends { items: unknown[]; nextCursor: string | null }
    ? N
    : never;
}[RouteName];

export type PagedItem<N extends PagedRouteName> =
  RouteOutput<N> extends { items: (infer Item)[] } ? Item : never;

/** Part of a route's input. It matches every cached query whose input holds it. */
type InputMatch<N extends RouteName> = { [K in keyof RouteInput<N>]?: Partial<RouteInput<N>[K]> };

type Pages<N extends PagedRouteName> = InfiniteData<{ items: PagedItem<N>[] }>;

export const routeKey = (name: RouteName, input: object = {}): QueryKey => [name, input];
export const pagedKey = (name: RouteName, input: object = {}): QueryKey => [name, input, 'pages'];
export const byId = (id: string): { params: { id: string } } => ({ params: { id } });
export const isPagedKey = (key: QueryKey): boolean => key[2] === 'pages';

/** An answer already on its way may be older than what we have just learned. */
function afterFetchInFlight(query: Query, action: () => void): void {
  if (query.state.fetchStatus === 'fetching') query.promise?.then(action, () => {});
}

export function refreshQueries(filters: QueryFilters): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    // Invalidation restarts a refetch, but lets a first load run to its end.
    if (query.state.data !== undefined) continue;
    afterFetchInFlight(query, () => {
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    });
  }
  return queryClient.invalidateQueries(filters);
}

/** Fetches the route again where it is on screen, and elsewhere when it is next shown. */
export function refreshRoute<N extends RouteName>(name: N, input?: InputMatch<N>): Promise<void> {
  return refreshQueries({ queryKey: routeKey(name, input) });
}

/** Drops answers that no screen shows, since one that opens later would show them as it refetches. */
export function forgetRoute<N extends RouteName>(name: N, input?: InputMatch<N>): void {
  queryClient.removeQueries({ queryKey: routeKey(name, input), type: 'inactive' });
}

/** `change` may run twice, so it must be safe to repeat. */
function patchQueries<Data>(queryKey: QueryKey, change: (data: Data) => Data): void {
  const predicate = (query: Query) => isPagedKey(query.queryKey) === isPagedKey(queryKey);
  for (const query of queryClient.getQueryCache().findAll({ queryKey, predicate })) {
    const apply = () => {
      const { data, dataUpdatedAt, isInvalidated } = query.state;
      if (data === undefined) return;
      // A patch changes one fact, so the rest is as stale as it was.
      query.setData(change(data as Data), { manual: true, updatedAt: dataUpdatedAt });
      if (isInvalidated) query.invalidate();
    };
    apply();
    afterFetchInFlight(query, apply);
  }
}

export function patchRoute<N extends RouteName>(
  name: N,
  input: InputMatch<N>,
  change: (data: RouteOutput<N>) => RouteOutput<N>,
): void {
  patchQueries(routeKey(name, input), change);
}

export function patchPages<N extends PagedRouteName>(
  name: N,
  input: InputMatch<N>,
  change: (items: PagedItem<N>[], pageIndex: number, data: Pages<N>) => PagedItem<N>[],
): void {
  patchQueries<Pages<N>>(pagedKey(name, input), (data) => ({
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index, data) })),
  }));
}

/** Changes the items of a paged route. Returning null removes an item. */
export function patchPagedItems<N extends PagedRouteName>(
  name: N,
  input: InputMatch<N>,
  change: (item: PagedItem<N>) => PagedItem<N> | null,
): void {
  patchPages(name, input, (items) =>
    items.map((item) => change(item)).filter((item): item is PagedItem<N> => item !== null),
  );
}

export function removePagedItem(name: PagedRouteName, id: string): void {
  patchPagedItems(name, {}, (item) => ((item as { id?: string }).id === id ? null : item));
}

/** Puts an item first. One that is listed already is replaced where it stands. */
export function prependPagedItem<N extends PagedRouteName>(
  name: N,
  input: InputMatch<N>,
  item: PagedItem<N> & { id: string },
): void {
  const isSame = (other: PagedItem<N>) => (other as { id?: string }).id === item.id;
  patchPages(name, input, (items, pageIndex, { pages }) =>
    pageIndex === 0 && !pages.some((page) => page.items.some(isSame))
      ? [item, ...items]
      : items.map((other) => (isSame(other) ? item : other)),
  );
}

export function readRoute<N extends RouteName>(
  name: N,
  input?: RouteInput<N>,
): RouteOutput<N> | undefined {
  return queryClient.getQueryData(routeKey(name, input));
}

export function findPagedItem<N extends PagedRouteName>(
  name: N,
  matches: (item: PagedItem<N>) => boolean,
): PagedItem<N> | undefined {
  return queryClient
    .getQueriesData<Pages<N>>({ queryKey: pagedKey(name) })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(matches);
}

export function prefetchRoute<N extends RouteName>(name: N, input: RouteInput<N>): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: routeKey(name, input),
    queryFn: ({ signal }) => api(name, input, { signal }),
  });
}
