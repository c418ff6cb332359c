import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen('ReportsScreen', () => import('@/components/moderation/ReportsScreen'));
