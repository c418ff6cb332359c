import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen('ApprovalScreen', () => import('@/components/approval/ApprovalScreen'));
