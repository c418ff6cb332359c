import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen(
  'SuspensionsScreen',
  () => import('@/components/moderation/SuspensionsScreen'),
);
