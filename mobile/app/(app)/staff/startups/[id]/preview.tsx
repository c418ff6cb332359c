import { lazy } from 'react';

export default lazy(() =>
  import('@/components/draft/DraftPreviewScreen').then((m) => ({ default: m.DraftPreviewScreen })),
);
