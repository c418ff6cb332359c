import { Skeleton, SkeletonGroup } from '@/components/ui';

export function ThreadSkeleton() {
  return (
    <SkeletonGroup className="grow justify-end gap-2.5 p-4">
      <Skeleton className="h-20 w-3/4 self-end rounded-card" />
      <Skeleton className="h-16 w-2/3 rounded-card" />
      <Skeleton className="h-14 w-1/2 self-end rounded-card" />
    </SkeletonGroup>
  );
}
