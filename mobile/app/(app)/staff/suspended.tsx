import { lazy } from 'react';

export default lazy(() =>
  import('@/components/moderation/SuspensionsScreen').then((m) => ({
    default: m.SuspensionsScreen,
  })),
);
