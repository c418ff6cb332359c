import type { MediaItem } from '@founder-video/contract';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon, Tap, Text } from '@/components/ui';
import { InlineVideo } from '@/components/video/InlineVideo';
import { absoluteUrl } from '@/services/serverAddress';
import { videoOfMedia } from '@/utils/playback/video';

const TALLEST = 4 / 5;
const WIDEST = 16 / 9;

interface MediaCarouselProps {
  media: MediaItem[];
  startupName: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The first item sets the frame's shape. Every item is shown whole within it. */
export function MediaCarousel({ media, startupName, ...presses }: MediaCarouselProps) {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  const [first] = media;
  if (!first) return null;

  const aspectRatio = Math.min(Math.max(first.width / first.height, TALLEST), WIDEST);
  const labelOf = (item: MediaItem, index: number) =>
    `${startupName}'s ${item.type}${media.length > 1 ? `, ${index + 1} of ${media.length}` : ''}`;

  return (
    <View
      className="overflow-hidden rounded-control bg-raised"
      style={{ aspectRatio }}
      // A screen that is covered by another measures as nothing on the web.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        scrollEnabled={media.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          const index = Math.round(contentOffset.x / Math.max(width, 1));
          setCurrent(Math.min(Math.max(index, 0), media.length - 1));
        }}
      >
        {media.map((item, index) => (
          <View key={item.id} style={{ width, height: width / aspectRatio }}>
            {Math.abs(index - current) > 1 ? null : item.type === 'video' ? (
              <InlineVideo
                video={videoOfMedia(item)}
                label={labelOf(item, index)}
                className="flex-1"
              />
            ) : (
              <Pressable
                role="img"
                aria-label={labelOf(item, index)}
                className="flex-1"
                {...presses}
              >
                <Image
                  source={{ uri: absoluteUrl(item.url) }}
                  placeholder={{ uri: item.placeholder }}
                  contentFit="contain"
                  placeholderContentFit="contain"
                  accessibilityLabel=""
                  style={StyleSheet.absoluteFill}
                />
              </Pressable>
            )}
          </View>
        ))}
      </ScrollView>
      {media.length > 1 && (
        <Tap
          aria-label={`${current + 1}/${media.length}, show the next`}
          onPress={() =>
            scroller.current?.scrollTo({ x: ((current + 1) % media.length) * width, animated })
          }
          className="absolute left-0 top-0 min-h-11 justify-center px-2.5"
        >
          <View className="flex-row items-center gap-0.5 rounded-full bg-black/70 py-1 pl-2.5 pr-1.5">
            <Text variant="detail" weight="semibold" tone="white">
              {current + 1}/{media.length}
            </Text>
            <Icon name="chevron-forward" size={12} tone="white" />
          </View>
        </Tap>
      )}
    </View>
  );
}
