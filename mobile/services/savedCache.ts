import { routes, type Me, type RouteName } from '@founder-video/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { onSessionEnd, useSession } from '@/store/session';
import { isPagedKey } from './routeCache';

/** Raise this when a saved answer changes shape: the cache is then dropped and fetched afresh. */
const VERSION = 1;
const MAX_AGE_MS = 14 * 24 * 60 * 60_000;
/** Android holds about 2 MB an entry, so old searches and profiles make room for new ones. */
const MAX_QUERIES_PER_ROUTE = 12;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function firstPageOf({ state, ...query }: SavedQuery): SavedQuery {
  const paged = state.data as InfiniteData<unknown>;
  const data = isPagedKey(query.queryKey)
    ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : state.data;
  // Saved data is shown at once and checked at once, whatever became of its last fetch.
  const settled = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...state, ...settled, data, isInvalidated: true } };
}

function serialize(client: PersistedClient): string {
  const counts = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [route] }) => {
      const count = (counts.get(route) ?? 0) + 1;
      counts.set(route, count);
      return count <= MAX_QUERIES_PER_ROUTE;
    })
    .map(firstPageOf);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // A write that was still waiting at sign-out must not bring the data back.
  setItem: (key: string, value: string) =>
    useSession.getState().user && AsyncStorage.setItem(key, value),
};

const persister = createAsyncStoragePersister({ storage, key: 'cache', serialize });

onSessionEnd(() => void persister.removeClient());

function maySave(query: Query, user: Me): boolean {
  if (!query.meta?.saved || query.state.data === undefined) return false;
  const { path } = routes[query.queryKey[0] as RouteName];
  // A revealed name must be gone once its owner hides it again, so it never reaches the disk.
  return user.role === 'investor' || !path.startsWith('/conversations');
}

export function savedCacheOptions(user: Me): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: `${VERSION}:${user.id}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => maySave(query, user),
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}
