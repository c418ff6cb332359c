import { lazyScreen } from '@/components/navigation/lazyScreen';

export default lazyScreen('InvitationScreen', () => import('@/components/auth/InvitationScreen'));
