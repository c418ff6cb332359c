import { lazy } from 'react';

export default lazy(() =>
  import('@/components/compose/ComposeScreen').then((m) => ({ default: m.ComposeScreen })),
);
