import type { Update } from '@founder-video/contract';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Avatar, Byline, IconButton, LinkedText, Tap, Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { absoluteUrl } from '@/services/serverAddress';
import { timeAgo } from '@/utils/dates';
import { MediaCarousel } from './MediaCarousel';
import { UpdateCounts } from './UpdateCounts';

const PREVIEW_LINES = 6;

interface UpdateCardProps {
  update: Update;
  onMenu: (update: Update) => void;
  /** The whole text with its links, rather than a preview that opens the update. */
  whole?: boolean;
  /** Off where the profile is already open. */
  linksToProfile?: boolean;
  className?: string;
}

export function UpdateCard({
  update,
  onMenu,
  whole,
  linksToProfile = true,
  className,
}: UpdateCardProps) {
  const { startup } = update;
  const openMenu = () => onMenu(update);
  const open = whole ? undefined : () => router.push(`/update/${update.id}`);
  const when = timeAgo(update.createdAt);
  const heading = (
    <>
      <Avatar
        uri={startup.posterUrl && absoluteUrl(startup.posterUrl)}
        icon="rocket-outline"
        size={40}
      />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {startup.name}
        </Text>
        <Byline author={update.author} when={when} />
      </View>
    </>
  );
  const headingClass = 'min-h-11 flex-1 flex-row items-center gap-3';

  return (
    <View role="article" className={cn('gap-2 border-b border-line px-4 pb-1 pt-3', className)}>
      <View className="-mr-2 flex-row items-center">
        {linksToProfile ? (
          <Tap
            role="link"
            aria-label={`${startup.name}, ${update.author} · ${when}`}
            onPress={() => router.push(`/startups/${startup.id}`)}
            className={headingClass}
          >
            {heading}
          </Tap>
        ) : (
          <View className={headingClass}>{heading}</View>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label="Update options"
          variant="plain"
          tone="muted"
          onPress={openMenu}
        />
      </View>
      {whole ? (
        <Pressable accessible={false} tabIndex={-1} onLongPress={openMenu}>
          <LinkedText>{update.text}</LinkedText>
        </Pressable>
      ) : (
        <Tap role="link" onPress={open} onLongPress={openMenu}>
          <Text numberOfLines={PREVIEW_LINES}>{update.text}</Text>
        </Tap>
      )}
      <View>
        {/* Keyed, because a list reuses this card for other updates. */}
        <MediaCarousel
          key={update.id}
          media={update.media}
          startupName={startup.name}
          onPress={open}
          onLongPress={openMenu}
        />
        <UpdateCounts update={update} onOpen={open} />
      </View>
    </View>
  );
}
