import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

/** Lets a browser move the page as one picture, instead of painting it again every frame. */
const OWN_LAYER = Platform.select<object>({ web: { willChange: 'transform' } });

interface SlidingPageProps {
  page: number;
  isCurrent: boolean;
  offset: SharedValue<number>;
  height: number;
}

export function SlidingPage({
  page,
  isCurrent,
  offset,
  height,
  children,
}: PropsWithChildren<SlidingPageProps>) {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateY: (page - offset.get()) * height }],
  }));

  return (
    <Animated.View
      testID={isCurrent ? 'current-page' : undefined}
      aria-hidden={!isCurrent}
      // On the web this also keeps the keyboard's focus off the pages that are out of sight.
      {...{ inert: !isCurrent }}
      style={[StyleSheet.absoluteFill, OWN_LAYER, place]}
    >
      {children}
    </Animated.View>
  );
}
