import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen(
  'ReviewQueueScreen',
  () => import('@/components/review/ReviewQueueScreen'),
);
