import { MOST_NEW_UPDATES, type Interest, type InterestList } from '@founder-video/contract';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { LevelBadge, levelLabel } from '@/components/stance/LevelBadge';
import { Stars, starsLabel } from '@/components/stance/Stars';
import { Badge, Icon, IconButton, Tap, Text } from '@/components/ui';
import { Poster } from '@/components/video/Poster';
import { useStance } from '@/hooks/useStance';
import { shortDate } from '@/utils/dates';
import { dateIn } from '@/utils/interestLists';

const UNAVAILABLE = 'Unavailable';

function newUpdatesLabel({ following, newUpdates }: Interest): string | null {
  if (!following || newUpdates === 0) return null;
  if (newUpdates === 1) return '1 new update';
  return `${newUpdates}${newUpdates >= MOST_NEW_UPDATES ? '+' : ''} new updates`;
}

interface InterestRowProps {
  row: Interest;
  list: InterestList;
  onEdit: (row: Interest) => void;
}

export const InterestRow = memo(function InterestRow({ row, list, onEdit }: InterestRowProps) {
  const { stance } = useStance(row);
  const { startup, stars, note } = stance;
  const listedAt = dateIn(list, stance);
  const date = listedAt && shortDate(listedAt);
  const news = newUpdatesLabel(stance);
  const tagline = startup.available ? startup.tagline : 'Its profile was taken down';
  // In the order shown, so that voice control finds a row by what it reads.
  const spoken = [
    startup.name,
    tagline,
    !startup.available && UNAVAILABLE,
    levelLabel(stance),
    date,
    news,
    note,
    stars && starsLabel(stars),
  ];

  return (
    <View className="mx-4 border-b border-line">
      <Tap
        role={startup.available ? 'link' : 'button'}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => (startup.available ? router.push(`/startups/${startup.id}`) : onEdit(row))}
        onLongPress={() => onEdit(row)}
        className="flex-row gap-3 py-3.5"
      >
        <View className="h-[76px] w-14 items-center justify-center overflow-hidden rounded-xl bg-soft">
          {startup.poster ? (
            <Poster video={startup.poster} />
          ) : (
            <Icon name="eye-off-outline" tone="muted" />
          )}
        </View>
        <View className="flex-1 gap-1">
          <View>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text
                weight="bold"
                tone={startup.available ? 'ink' : 'muted'}
                numberOfLines={2}
                className="max-w-full"
              >
                {startup.name}
              </Text>
              {stars !== null && <Stars stars={stars} />}
            </View>
            <Text
              variant="detail"
              tone="muted"
              numberOfLines={2}
              className="text-[13px] leading-[18px]"
            >
              {tagline}
            </Text>
          </View>
          <View className="min-h-7 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 pr-7">
            {!startup.available && <Badge label={UNAVAILABLE} tone="warning" />}
            <LevelBadge {...stance} />
            <Text variant="detail" tone="muted">
              {date}
            </Text>
            {news && (
              <Text variant="detail" weight="semibold" tone="accent">
                {news}
              </Text>
            )}
          </View>
          {note !== '' && (
            <View className="flex-row gap-1.5 pr-10">
              <Icon name="create-outline" size={15} tone="muted" />
              <Text
                variant="detail"
                tone="secondary"
                numberOfLines={2}
                className="flex-1 text-[13px] leading-[18px]"
              >
                {note}
              </Text>
            </View>
          )}
        </View>
      </Tap>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Edit ${startup.name}`}
        variant="plain"
        tone="muted"
        onPress={() => onEdit(row)}
        className="absolute -right-2.5 bottom-1.5"
      />
    </View>
  );
});
