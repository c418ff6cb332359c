import { useState } from 'react';
import { View } from 'react-native';
import { QueryState } from '@/components/data/QueryState';
import { Button, SkeletonRows, Text } from '@/components/ui';
import { useStartupUpdates } from '@/hooks/useUpdates';
import { messageOf } from '@/services/apiError';
import { toast } from '@/store/overlay';
import { UpdateCard } from './UpdateCard';
import { useContentMenu } from './useContentMenu';

// The profile draws all of its rows at once, so it starts with few.
const FIRST_SHOWN = 3;
const MORE_SHOWN = 10;

export function StartupUpdates({ startupId }: { startupId: string }) {
  const query = useStartupUpdates(startupId);
  const menu = useContentMenu();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { items, hasNextPage } = query;

  async function showMore() {
    const wanted = Math.min(shown, items.length) + MORE_SHOWN;
    setShown(wanted);
    if (wanted <= items.length || !hasNextPage) return;
    await query.fetchNextPage({ throwOnError: true }).catch((error) => toast(messageOf(error)));
  }

  return (
    <View>
      <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
        {() =>
          items.length === 0 ? (
            <Text tone="muted">No updates yet.</Text>
          ) : (
            items
              .slice(0, shown)
              .map((update) => (
                <UpdateCard
                  key={update.id}
                  update={update}
                  onMenu={menu.openForUpdate}
                  linksToProfile={false}
                  className="px-0"
                />
              ))
          )
        }
      </QueryState>
      {(items.length > shown || hasNextPage) && (
        <Button
          label="Show older updates"
          variant="secondary"
          loading={query.isFetchingNextPage}
          onPress={() => void showMore()}
          className="mt-4"
        />
      )}
      {menu.sheets}
    </View>
  );
}
