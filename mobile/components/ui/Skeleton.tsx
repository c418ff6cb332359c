import { View, type ViewProps } from 'react-native';
import { cn } from '@/design/cn';

/** A still block in the shape of what is loading. */
export function Skeleton({ className, ...view }: ViewProps) {
  return <View aria-hidden className={cn('rounded-lg bg-soft', className)} {...view} />;
}

/** Holds the blocks of one loading thing, which a screen reader hears as one. */
export function SkeletonGroup(view: ViewProps) {
  return <View accessible role="progressbar" aria-label="Loading" {...view} />;
}

export function SkeletonRows({ count = 5 }: { count?: number }) {
  return (
    <SkeletonGroup className="gap-6 p-4">
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3">
          <Skeleton className="size-12 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
