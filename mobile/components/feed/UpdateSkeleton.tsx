import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/ui';

export function UpdateSkeleton() {
  return (
    <SkeletonGroup className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Skeleton className="size-10 rounded-full" />
        <Skeleton className="h-4 w-2/5" />
      </View>
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-4/5" />
      <Skeleton className="h-52 rounded-control" />
    </SkeletonGroup>
  );
}
