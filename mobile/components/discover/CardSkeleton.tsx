import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/ui';

export function CardSkeleton() {
  return (
    <SkeletonGroup aria-label="Loading startups" className="flex-1 justify-end gap-3 px-4 pb-7">
      <Skeleton className="h-7 w-2/5" />
      <Skeleton className="h-4 w-4/5" />
      <Skeleton className="h-3 w-1/2" />
      <View className="mt-1 flex-row gap-2">
        <Skeleton className="h-12 flex-1 rounded-control" />
        <Skeleton className="h-12 flex-1 rounded-control" />
      </View>
    </SkeletonGroup>
  );
}
