import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '@/design/theme';
import type { PagedQuery } from '@/hooks/useRouteQuery';
import { messageOf } from '@/services/apiError';
import { toast } from '@/store/overlay';
import { ListCell } from './ListCell';
import { loadNextPage, NextPageState } from './NextPage';
import { QueryState } from './QueryState';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<unknown>;
  /** Rows to draw in place of the query's own, such as those with pending ones added. */
  items?: readonly Item[];
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Refreshes what else the screen shows. */
  onPull?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

type Rows<Item> = { query: PagedQuery<Item> } | { items: readonly Item[] };

const idOf = (item: unknown) => (item as { id: string }).id;

/** A paged route as a list. Its header stays while the rows load, fail or are empty. */
export function PagedList<Item>({
  query,
  items = query.items as Item[],
  empty,
  skeleton,
  onPull,
  ref,
  contentContainerStyle,
  ...list
}: PagedListProps<Item> & Rows<Item>) {
  const colors = useColors();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isPulled, setIsPulled] = useState(false);
  useScrollToTop(listRef);
  useImperativeHandle(ref, () => listRef.current as FlashListRef<Item>);

  function refresh() {
    // The old rows stay, so a failure would otherwise pass for "nothing new".
    query
      .refetch({ throwOnError: true })
      .catch((error) => toast(`Couldn't refresh. ${messageOf(error)}`))
      .finally(() => setIsPulled(false));
    setIsPulled(true);
    onPull?.();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      // New rows belong at the top of the screen, not hidden above it.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 80 }}
      contentContainerStyle={[items.length === 0 && { flexGrow: 1 }, contentContainerStyle]}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          refreshing={isPulled && !query.isPaused}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={<NextPageState query={query} />}
      {...list}
    />
  );
}
