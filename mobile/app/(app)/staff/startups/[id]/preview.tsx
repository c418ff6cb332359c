import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen(
  'DraftPreviewScreen',
  () => import('@/components/draft/DraftPreviewScreen'),
);
