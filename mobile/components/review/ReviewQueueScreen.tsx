import {
  STARTUP_STATUSES,
  STATUS_LABELS,
  type ReviewItem,
  type StartupStatus,
} from '@founder-video/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { DiscoverButton } from '@/components/discover/DiscoverButton';
import { Avatar, Chip, EmptyState, Header, IconButton, Screen, Tap, Text } from '@/components/ui';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { usePagedRoute } from '@/hooks/useRouteQuery';
import { shortDate } from '@/utils/dates';
import { StatusBadges } from './StatusBadges';

function QueueRow({ startup }: { startup: ReviewItem }) {
  return (
    <Tap
      role="link"
      onPress={() => router.push(`/staff/startups/${startup.id}`)}
      className="mx-4 flex-row gap-3 border-b border-line py-3"
    >
      <Avatar name={startup.name} />
      <View className="flex-1 gap-0.5">
        <Text weight="bold" numberOfLines={2}>
          {startup.name}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {startup.tagline}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <StatusBadges startup={startup} />
          <Text variant="detail" tone="muted" className="pt-1">
            {shortDate(startup.createdAt)}
          </Text>
        </View>
      </View>
    </Tap>
  );
}

export function ReviewQueueScreen() {
  const [status, setStatus] = useState<StartupStatus>();
  const queue = usePagedRoute('listReviews', { query: { status } }, { staleTime: 0 });
  useRefetchOnFocus(queue);

  const actions = (
    <>
      <IconButton
        icon="megaphone-outline"
        label="Product news"
        onPress={() => router.push('/staff/news')}
      />
      <DiscoverButton />
    </>
  );
  return (
    <Screen tab header={<Header title="Review" actions={actions} />}>
      <OfflineBanner />
      <View role="group" aria-label="Status">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {[undefined, ...STARTUP_STATUSES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? STATUS_LABELS[option] : 'All'}
              selected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ScrollView>
      </View>
      <PagedList<ReviewItem>
        key={status}
        query={queue}
        renderItem={({ item }) => <QueueRow startup={item} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={status ? 'No startups with this status' : 'No applications yet'}
            message="Startups arrive here when they apply on the web."
            action={status && { label: 'Show all', onPress: () => setStatus(undefined) }}
          />
        }
      />
    </Screen>
  );
}
