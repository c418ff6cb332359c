import { lazy } from 'react';

export default lazy(() =>
  import('@/components/review/ReviewQueueScreen').then((m) => ({ default: m.ReviewQueueScreen })),
);
