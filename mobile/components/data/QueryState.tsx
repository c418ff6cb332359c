import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState, SkeletonRows } from '@/components/ui';
import { messageOf } from '@/services/apiError';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, even old data, or else says why there is none and what to do. */
export function QueryState<Data>({
  query: { data, error, fetchStatus, refetch },
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>) {
  if (data !== undefined) return children(data);
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        message="This will load as soon as you are connected again."
      />
    );
  }
  if (error && fetchStatus === 'idle') {
    return <ErrorState message={messageOf(error)} onRetry={() => void refetch()} />;
  }
  return skeleton;
}
