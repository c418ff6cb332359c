import { LIMITS, type Followers } from '@founder-video/contract';
import { router, useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { NoTeam } from '@/components/approval/NoTeam';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { QueryState } from '@/components/data/QueryState';
import {
  Card,
  EmptyState,
  Header,
  Icon,
  IconButton,
  Notice,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
  type IconName,
} from '@/components/ui';
import { useFollowers } from '@/hooks/useFollowers';
import { useUser } from '@/store/session';
import { CountryBars } from './CountryBars';

interface FigureProps {
  icon: IconName;
  label: string;
  detail: string;
  value: number;
}

function Figure({ icon, label, detail, value }: FigureProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="min-w-[45%] max-w-full grow gap-1"
    >
      <Icon name={icon} tone="accent" />
      <Text variant="display" role="none" numberOfLines={1} adjustsFontSizeToFit className="mt-1">
        {value.toLocaleString('en')}
      </Text>
      <View>
        <Text variant="small" weight="semibold">
          {label}
        </Text>
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

function Audience({ total, countries, activeFundInterests }: Followers) {
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Figure icon="people-outline" label="Followers" detail="In total" value={total} />
        <Figure
          icon="hand-left-outline"
          label="I'd fund this"
          detail="Active signals"
          value={activeFundInterests}
        />
      </View>
      {total === 0 ? (
        <EmptyState
          icon="earth-outline"
          title="No followers yet"
          message="When people follow your startup, you will see their countries here."
          action={{ label: 'Post an update', onPress: () => router.push('/compose') }}
        />
      ) : (
        <Card className="gap-4">
          <Text variant="heading">By country</Text>
          <CountryBars countries={countries} />
        </Card>
      )}
      <Notice icon="eye-off-outline">
        {`You see totals, never people, and a signal binds nobody. Countries with fewer than ${LIMITS.smallestCountryGroup} followers are grouped under “Other”.`}
      </Notice>
    </>
  );
}

function AudienceSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <View className="flex-row gap-3">
        <Skeleton className="h-36 flex-1 rounded-card" />
        <Skeleton className="h-36 flex-1 rounded-card" />
      </View>
      <Skeleton className="h-72 rounded-card" />
    </SkeletonGroup>
  );
}

export function FollowersScreen() {
  const { startupId } = useUser();
  const query = useFollowers();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const refresh = (
    <IconButton
      icon="refresh"
      label="Refresh"
      disabled={query.isFetching}
      onPress={() => void query.refetch()}
    />
  );
  return (
    <Screen
      tab
      scroll
      scrollRef={scrollRef}
      header={
        <>
          <Header title="Followers" actions={refresh} />
          <OfflineBanner />
        </>
      }
    >
      {startupId ? (
        <QueryState query={query} skeleton={<AudienceSkeleton />}>
          {(followers) => <Audience {...followers} />}
        </QueryState>
      ) : (
        <NoTeam />
      )}
    </Screen>
  );
}
