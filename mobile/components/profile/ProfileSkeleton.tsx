import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/ui';

export function SectionsSkeleton() {
  return (
    <SkeletonGroup className="gap-8 p-4">
      {[1, 2].map((section) => (
        <View key={section} className="gap-3">
          <Skeleton className="h-5 w-28" />
          <Skeleton className="h-4" />
          <Skeleton className="h-4" />
          <Skeleton className="h-4 w-3/5" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function ProfileSkeleton() {
  return (
    <View>
      <View className="gap-3 px-4">
        <Skeleton className="h-40 rounded-card" />
        <Skeleton className="mt-2 h-7 w-44" />
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="h-28 rounded-card" />
      </View>
      <SectionsSkeleton />
    </View>
  );
}
