import { lazy } from 'react';

export default lazy(() =>
  import('@/components/auth/InvitationScreen').then((m) => ({ default: m.InvitationScreen })),
);
