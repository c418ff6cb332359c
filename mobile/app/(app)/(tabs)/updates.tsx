import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen('UpdatesScreen', () => import('@/components/feed/UpdatesScreen'));
