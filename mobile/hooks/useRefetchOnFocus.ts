import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useLatest } from './useLatest';

/** A tab stays mounted, so coming back to it would otherwise never fetch stale data again. */
export function useRefetchOnFocus(
  { isStale, refetch }: Pick<UseQueryResult, 'isStale' | 'refetch'>,
  enabled = true,
): void {
  const latest = useLatest({ isDue: enabled && isStale, refetch });
  useFocusEffect(
    useCallback(() => {
      if (latest.current.isDue) void latest.current.refetch({ cancelRefetch: false });
    }, [latest]),
  );
}
