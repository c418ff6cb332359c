import { lazy } from 'react';

export default lazy(() =>
  import('@/components/draft/DraftEditorScreen').then((m) => ({ default: m.DraftEditorScreen })),
);
