import type { Suspension } from '@founder-video/contract';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { Button, EmptyState, Header, Screen, Text } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { usePagedRoute } from '@/hooks/useRouteQuery';
import { confirm } from '@/store/overlay';
import { longDate } from '@/utils/dates';

export function SuspensionsScreen() {
  const suspensions = usePagedRoute('listSuspensions', undefined, { staleTime: 0 });
  const lift = useDecision('liftSuspension', 'Suspension undone');

  async function confirmAndLift({ id, person }: Suspension) {
    const isSure = await confirm({
      title: 'Undo this suspension?',
      message: `${person} can use the app again.`,
      confirmLabel: 'Undo suspension',
    });
    if (isSure) lift.take({ params: { id } });
  }

  return (
    <Screen header={<Header back title="Suspended accounts" />}>
      <OfflineBanner />
      <PagedList<Suspension>
        query={suspensions}
        renderItem={({ item }) => (
          <View className="mx-4 gap-0.5 border-b border-line py-3">
            <Text weight="bold">{item.person}</Text>
            <Text variant="small" tone="secondary">
              {item.reason}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
              <Text variant="detail" tone="muted" className="shrink">
                {`Since ${longDate(item.createdAt)}`}
              </Text>
              <Button
                label="Undo"
                accessibilityHint={item.person}
                variant="secondary"
                size="sm"
                onPress={() => void confirmAndLift(item)}
              />
            </View>
          </View>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody is suspended"
            message="An account that you suspend from a report is listed here, where you can undo it."
          />
        }
      />
    </Screen>
  );
}
