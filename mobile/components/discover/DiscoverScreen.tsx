import type { DiscoverFilters } from '@founder-video/contract';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryState } from '@/components/data/QueryState';
import { Pinned } from '@/components/ui';
import { ThemeScope } from '@/design/ThemeScope';
import { sizes } from '@/design/tokens';
import { useDiscoverFeed } from '@/hooks/discover';
import type { Size } from '@/utils/playback/video';
import { CardSkeleton } from './CardSkeleton';
import { DiscoverHeader, HEADER_HEIGHT } from './DiscoverHeader';
import { FilterSheet } from './FilterSheet';
import { NoStartups } from './NoStartups';
import { PitchFeed } from './PitchFeed';

const NARROWEST_COLUMN = 390;

/** A phone's whole screen, or a column in the shape of a portrait video on anything wider. */
function frameWithin({ width, height }: Size): Size {
  const column = Math.min(sizes.column, Math.max(NARROWEST_COLUMN, Math.round((height * 9) / 16)));
  return { width: width > column * 1.25 ? column : width, height };
}

export function DiscoverScreen() {
  const [filters, setFilters] = useState<DiscoverFilters>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const feed = useDiscoverFeed(filters);
  const hasFeed = feed.items.length > 0 || feed.isLoading;
  const isFocused = useIsFocused();
  const clearFilters = () => setFilters({});

  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [area, setArea] = useState({
    width: window.width,
    height: window.height - sizes.tabBar - bottom,
  });
  const frame = frameWithin(area);

  return (
    <ThemeScope
      scheme="dark"
      className="flex-1 items-center bg-page"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures as nothing on the web.
        if (layout.height > 0) setArea({ width: layout.width, height: layout.height });
      }}
    >
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1" style={{ width: frame.width }}>
        <Pinned>
          <DiscoverHeader
            filters={filters}
            hasVideo={hasFeed}
            onFilter={() => setIsFiltering(true)}
            onClearFilters={clearFilters}
          />
        </Pinned>
        {hasFeed ? (
          <PitchFeed
            key={JSON.stringify(filters)}
            feed={feed}
            frame={frame}
            sideRoom={(area.width - frame.width) / 2}
            filters={filters}
            onClearFilters={clearFilters}
          />
        ) : (
          <ScrollView
            contentContainerStyle={{ flexGrow: 1, paddingTop: top + HEADER_HEIGHT + sizes.gutter }}
          >
            <QueryState query={feed} skeleton={<CardSkeleton />}>
              {() => (
                <NoStartups
                  filters={filters}
                  onClearFilters={clearFilters}
                  onRefresh={feed.restart}
                />
              )}
            </QueryState>
          </ScrollView>
        )}
      </View>
      <FilterSheet
        visible={isFiltering}
        filters={filters}
        onApply={setFilters}
        onClose={() => setIsFiltering(false)}
      />
    </ThemeScope>
  );
}
