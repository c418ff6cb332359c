import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen(
  'FollowersScreen',
  () => import('@/components/followers/FollowersScreen'),
);
