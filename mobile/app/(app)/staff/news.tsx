import { lazy } from 'react';

export default lazy(() =>
  import('@/components/news/NewsFormScreen').then((m) => ({ default: m.NewsFormScreen })),
);
