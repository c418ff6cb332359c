import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/ui';

/**
 * A screen whose code the web build fetches at its first use. `React.lazy` remembers a failed
 * fetch for good, whereas a query tries again, and resumes once the connection is back.
 */
export function lazyScreen<Name extends string>(
  name: Name,
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
): ComponentType {
  // Outlives the query cache, which a sign-out empties.
  let loaded: ComponentType | undefined;
  const load = async () => (loaded = (await importModule())[name]);

  return function LazyScreen() {
    const query = useQuery({
      queryKey: ['screen', name],
      queryFn: load,
      initialData: () => loaded,
      staleTime: 'static',
      networkMode: 'offlineFirst',
      retry: 1,
    });
    if (query.data) return <query.data />;
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  };
}
