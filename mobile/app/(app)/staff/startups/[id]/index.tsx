import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen('ReviewScreen', () => import('@/components/review/ReviewScreen'));
