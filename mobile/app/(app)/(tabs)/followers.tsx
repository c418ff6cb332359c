import { lazy } from 'react';

export default lazy(() =>
  import('@/components/followers/FollowersScreen').then((m) => ({ default: m.FollowersScreen })),
);
