import type { Review } from '@founder-video/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/data/QueryState';
import { Header, Screen } from '@/components/ui';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useRouteQuery } from '@/hooks/useRouteQuery';

interface ReviewLoaderProps {
  title: string;
  children: (review: Review) => ReactNode;
}

/** Loads the startup that the address names, for a screen that needs all of it. */
export function ReviewLoader({ title, children }: ReviewLoaderProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRouteQuery('getReview', { params: { id } }, { staleTime: 0 });
  useRefetchOnFocus(query);
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header back title={title} />}>
      <QueryState
        query={query}
        gone={{ title: 'No such startup', message: 'The link may be wrong or incomplete.' }}
      />
    </Screen>
  );
}
