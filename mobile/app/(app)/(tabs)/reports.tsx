import { lazy } from 'react';

export default lazy(() =>
  import('@/components/moderation/ReportsScreen').then((m) => ({ default: m.ReportsScreen })),
);
