import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState, SkeletonRows } from '@/components/ui';
import { ApiError, messageOf } from '@/services/apiError';
import { goBack } from '@/utils/navigation';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** What a screen about one thing says when the server refuses it, as trying again will not help. */
  gone?: { title: string; message: string };
  children?: (data: Data) => ReactNode;
}

/** Draws a query's data, even old data, or else says why there is none and what to do. */
export function QueryState<Data>({
  query: { data, error, fetchStatus, refetch },
  skeleton = <SkeletonRows />,
  gone,
  children,
}: QueryStateProps<Data>) {
  if (data !== undefined) return children?.(data);
  if (gone && error instanceof ApiError && !error.isTemporary) {
    return (
      <EmptyState icon="eye-off-outline" action={{ label: 'Go back', onPress: goBack }} {...gone} />
    );
  }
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
