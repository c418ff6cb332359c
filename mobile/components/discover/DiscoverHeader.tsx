import type { DiscoverFilters } from '@founder-video/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Tap, Text } from '@/components/ui';
import { SoundButton } from '@/components/video/SoundButton';
import { useUser } from '@/store/session';
import { toggleSound, useSound } from '@/store/sound';
import { filterLabels } from '@/utils/discoverFilters';
import { goBack } from '@/utils/navigation';
import { Scrim } from './Scrim';

export const HEADER_HEIGHT = 68;

interface DiscoverHeaderProps {
  filters: DiscoverFilters;
  hasVideo: boolean;
  onFilter: () => void;
  onClearFilters: () => void;
}

export function DiscoverHeader({
  filters,
  hasVideo,
  onFilter,
  onClearFilters,
}: DiscoverHeaderProps) {
  const { top } = useSafeAreaInsets();
  const muted = useSound((sound) => sound.muted);
  const isOwnTab = useUser().role === 'investor';
  const labels = filterLabels(filters);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
      <View
        pointerEvents="box-none"
        className="flex-row items-center gap-2 px-4"
        style={{ paddingTop: top, height: top + HEADER_HEIGHT }}
      >
        <Scrim edge="top" />
        {!isOwnTab && (
          <IconButton variant="overlay" icon="chevron-back" label="Back" onPress={goBack} />
        )}
        <View pointerEvents="none" className="flex-1">
          <Text
            variant={isOwnTab ? 'title' : 'heading'}
            tone="white"
            numberOfLines={1}
            // As in the platforms' own bars, which have no room to grow.
            allowFontScaling={false}
          >
            Discover
          </Text>
        </View>
        <IconButton
          variant="overlay"
          icon="search"
          label="Search"
          onPress={() => router.push('/search')}
        />
        <IconButton
          variant={labels.length > 0 ? 'accent' : 'overlay'}
          icon="options-outline"
          label="Filters"
          onPress={onFilter}
        />
        {hasVideo && <SoundButton muted={muted} onPress={toggleSound} />}
      </View>
      {labels.length > 0 && (
        <Tap
          aria-label={`Clear filters: ${labels.join(', ')}`}
          onPress={onClearFilters}
          className="-mt-1 ml-4 min-h-11 max-w-[72%] justify-center self-start"
        >
          <View className="flex-row items-center gap-1.5 rounded-full border border-white/15 bg-black/70 py-1.5 pl-3 pr-2">
            <Text
              variant="small"
              weight="semibold"
              tone="white"
              numberOfLines={1}
              className="shrink"
            >
              {labels.join(' · ')}
            </Text>
            <Icon name="close" size={16} tone="white" />
          </View>
        </Tap>
      )}
    </View>
  );
}
