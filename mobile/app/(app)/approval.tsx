import { lazy } from 'react';

export default lazy(() =>
  import('@/components/approval/ApprovalScreen').then((m) => ({ default: m.ApprovalScreen })),
);
