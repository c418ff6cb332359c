import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface SlidingPageProps {
  page: number;
  isCurrent: boolean;
  offset: SharedValue<number>;
  height: number;
}

/** Each page moves by itself: Android sends no touches to a child outside its parent's bounds. */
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
      style={[StyleSheet.absoluteFill, place]}
    >
      {children}
    </Animated.View>
  );
}
