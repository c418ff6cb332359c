import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState, Screen } from '@/components/ui';

/** Takes the place of a screen that threw. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen scroll padded={false}>
      <ErrorState message="This screen could not be shown." onRetry={() => void retry()} />
    </Screen>
  );
}
