import type { Interest, InterestList, InterestSort } from '@founder-video/contract';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { PagedList } from '@/components/data/PagedList';
import { EmptyState, type EmptyStateProps } from '@/components/ui';
import { useInterests } from '@/hooks/useInterests';
import { InterestRow } from './InterestRow';
import { InterestRowsSkeleton } from './InterestRowsSkeleton';
import { ListCaption } from './ListCaption';

const action = { label: 'Discover startups', onPress: () => router.navigate('/discover') };

const EMPTY: Record<InterestList, EmptyStateProps> = {
  following: {
    icon: 'add-circle-outline',
    title: 'You follow no startups yet',
    message: 'Follow one to keep it here and see its updates in your Feed.',
    action,
  },
  rated: {
    icon: 'star-outline',
    title: 'No ratings yet',
    message: 'Give a startup one to five stars. Nobody else ever sees them.',
    action,
  },
  funding: {
    icon: 'hand-left-outline',
    title: 'No interest signalled yet',
    message: "“I'd fund this” is non-binding, and founders see only a total.",
    action,
  },
  noted: {
    icon: 'create-outline',
    title: 'No notes yet',
    message: "Write a private note on a startup's profile, and find it here.",
    action,
  },
  all: {
    icon: 'search',
    title: 'Nothing found',
    message: 'None of your startups has that in its name or in your note.',
  },
};

interface InterestRowsProps {
  list: InterestList;
  sort: InterestSort;
  q: string;
  onOpenNotes?: () => void;
  onEdit: (row: Interest) => void;
}

export function InterestRows({ list, sort, q, onOpenNotes, onEdit }: InterestRowsProps) {
  const { query, rows } = useInterests(list, sort, q);
  const renderItem = useCallback(
    ({ item }: { item: Interest }) => <InterestRow row={item} list={list} onEdit={onEdit} />,
    [list, onEdit],
  );
  return (
    <PagedList
      testID="interests"
      query={query}
      items={rows}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <ListCaption
          list={list}
          sort={rows.length > 0 ? sort : undefined}
          onOpenNotes={onOpenNotes}
        />
      }
      skeleton={<InterestRowsSkeleton />}
      empty={<EmptyState {...EMPTY[list]} />}
    />
  );
}
