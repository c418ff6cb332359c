import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/ui';

export function InterestRowsSkeleton() {
  return (
    <SkeletonGroup className="gap-7 px-4 py-3.5">
      {[1, 2, 3, 4].map((row) => (
        <View key={row} className="flex-row gap-3">
          <Skeleton className="h-[76px] w-14 rounded-xl" />
          <View className="flex-1 gap-2.5 pt-1">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-5 w-24 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
