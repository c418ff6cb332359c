import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen(
  'DraftEditorScreen',
  () => import('@/components/draft/DraftEditorScreen'),
);
