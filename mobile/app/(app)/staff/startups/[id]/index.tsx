import { lazy } from 'react';

export default lazy(() =>
  import('@/components/review/ReviewScreen').then((m) => ({ default: m.ReviewScreen })),
);
