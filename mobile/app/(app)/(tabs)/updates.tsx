import { lazy } from 'react';

export default lazy(() =>
  import('@/components/feed/UpdatesScreen').then((m) => ({ default: m.UpdatesScreen })),
);
