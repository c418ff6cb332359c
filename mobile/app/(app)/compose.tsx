import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen('ComposeScreen', () => import('@/components/compose/ComposeScreen'));
