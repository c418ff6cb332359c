import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen('NewsFormScreen', () => import('@/components/news/NewsFormScreen'));
