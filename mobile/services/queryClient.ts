import { QueryCache, QueryClient } from '@tanstack/react-query';
import { onSessionEnd } from '@/store/session';
import { isGone, isTemporary } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { saved: boolean; live: boolean };
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server has since hidden must leave the screen and the saved cache too.
    onError: (error, query) => {
      if (isGone(error)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failures, error) => isTemporary(error) && failures < 2,
    },
    // A paused mutation would be lost with the app. What must wait for a connection uses the outbox.
    mutations: { networkMode: 'always' },
  },
});

onSessionEnd(() => queryClient.clear());
