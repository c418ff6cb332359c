import type { Update } from '@founder-video/contract';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/data/PagedList';
import type { PagedQuery } from '@/hooks/useRouteQuery';
import { UpdateCard } from './UpdateCard';
import { UpdateSkeleton } from './UpdateSkeleton';
import { useContentMenu } from './useContentMenu';

export function UpdateList({ query, empty }: { query: PagedQuery<Update>; empty: ReactNode }) {
  const menu = useContentMenu();
  return (
    <>
      <PagedList<Update>
        query={query}
        renderItem={({ item }) => <UpdateCard update={item} onMenu={menu.openForUpdate} />}
        getItemType={({ media }) => (media.length > 0 ? 'media' : 'text')}
        skeleton={<UpdateSkeleton />}
        empty={empty}
      />
      {menu.sheets}
    </>
  );
}
