import type { StartupCard } from '@founder-video/contract';
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { QueryState } from '@/components/data/QueryState';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { FollowButton } from '@/components/stance/FollowButton';
import { FundInterestSheet } from '@/components/stance/FundInterestSheet';
import { Button, Pinned } from '@/components/ui';
import { useMarkUpdatesSeen, type Profile } from '@/hooks/useProfile';
import { absoluteUrl } from '@/services/serverAddress';
import { shareLink } from '@/services/shareLink';
import { useUser } from '@/store/session';
import { PrivateCard } from './PrivateCard';
import { ProfileBody } from './ProfileBody';
import { ProfileIntro } from './ProfileIntro';
import { liveSectionsOf } from './profileSections';
import { SectionsSkeleton } from './ProfileSkeleton';
import type { TopBarAction } from './ProfileTopBar';

/** The top of the page needs only the card, so it is there before the profile has arrived. */
export function LiveProfile({ card, query }: { card: StartupCard; query: Profile['query'] }) {
  const { id, name } = card;
  const profile = query.data;
  const { role, startupId } = useUser();
  const isInvestor = role === 'investor';
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState<'interest' | 'report'>();
  const closeSheet = () => setSheet(undefined);
  useMarkUpdatesSeen(card);

  const message = useCallback(
    (section?: string, quote?: string) =>
      router.push({
        pathname: '/startups/[id]/message',
        params: { id, ...(section && { section, quote }) },
      }),
    [id],
  );

  const share: TopBarAction = {
    icon: 'share-outline',
    label: 'Share',
    onPress: () => void shareLink(name, absoluteUrl(`/startups/${id}`)),
  };
  const report: TopBarAction = {
    icon: 'flag-outline',
    label: 'Report',
    onPress: () => setSheet('report'),
  };

  const sections = useMemo(() => (profile ? liveSectionsOf(profile) : []), [profile]);

  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-column flex-1 self-center">
        <ProfileBody
          heading={card}
          pitch={card}
          topBar={{ topInset: insets.top, actions: startupId === id ? [share] : [share, report] }}
          intro={
            <ProfileIntro
              heading={card}
              action={isInvestor && <FollowButton startup={card} size="sm" className="min-w-32" />}
            >
              {isInvestor && (
                <PrivateCard startup={card} onOpenInterest={() => setSheet('interest')} />
              )}
            </ProfileIntro>
          }
          sections={sections}
          onAsk={isInvestor ? message : undefined}
          ending={<QueryState query={query} skeleton={<SectionsSkeleton />} />}
        />
        <OfflineBanner />
        {isInvestor && (
          <Pinned>
            <View className="flex-row flex-wrap gap-2 border-t border-line px-4 py-3">
              <Button
                label="Message founders"
                variant="secondary"
                className="grow px-2"
                onPress={() => message()}
              />
              <Button
                label="I'd fund this"
                className="grow-[3] px-2"
                onPress={() => setSheet('interest')}
              />
            </View>
          </Pinned>
        )}
      </View>
      <FundInterestSheet startup={card} visible={sheet === 'interest'} onClose={closeSheet} />
      <ReportSheet
        subject={sheet === 'report' ? { targetType: 'startup', targetId: id } : null}
        onClose={closeSheet}
      />
    </View>
  );
}
