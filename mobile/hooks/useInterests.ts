import type { Interest, InterestList, InterestSort } from '@founder-video/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePendingChanges, withPending } from '@/store/stanceChanges';
import { belongsIn, LIST_ROUTES } from '@/utils/interestLists';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { usePagedRoute, type PagedQuery } from './useRouteQuery';

/** A refetch walks through every loaded page, so a list scrolled further waits for a pull. */
const MOST_PAGES_REFETCHED = 5;

function useListQuery(list: InterestList, sort: InterestSort, q: string): PagedQuery<Interest> {
  const query = usePagedRoute(
    LIST_ROUTES[list],
    { query: { sort, q } },
    q === '' ? { saved: true } : { placeholderData: keepPreviousData },
  );
  useRefetchOnFocus(query, (query.data?.pages.length ?? 0) <= MOST_PAGES_REFETCHED);
  return query;
}

/** Keeps every list fetched, so that each opens at once and is there offline. */
export function useSavedLists(): void {
  useListQuery('following', 'date', '');
  useListQuery('rated', 'date', '');
  useListQuery('funding', 'date', '');
  useListQuery('noted', 'date', '');
}

export interface Interests {
  query: PagedQuery<Interest>;
  /** As cached. Pass each to `useStance`, which adds the changes that are still on their way. */
  rows: Interest[];
}

export function useInterests(list: InterestList, sort: InterestSort, q = ''): Interests {
  const query = useListQuery(list, sort, q);
  const pending = usePendingChanges((state) => state.pending);

  const rows = useMemo(() => {
    // A row that was added here comes round again in a later page.
    const listed = new Map(query.items.map((row) => [row.id, row]));
    const added = new Map(
      pending.filter(({ row }) => q === '' && !listed.has(row.id)).map(({ row }) => [row.id, row]),
    );
    const arrivals = [...added.values()].filter((row) => !belongsIn(list, row)).reverse();
    return [...arrivals, ...listed.values()].filter((row) =>
      belongsIn(list, withPending(row, pending)),
    );
  }, [query.items, pending, list, q]);

  return { query, rows };
}
