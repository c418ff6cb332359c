import { useState, type PropsWithChildren } from 'react';
import { Animated, PanResponder, Pressable, View } from 'react-native';
import { sizes } from '@/design/tokens';
import { useLatest } from '@/hooks/useLatest';

export const SLIDE_MS = 220;
const DISMISS_DRAG = 80;

/** A sheet's panel. Only its handle drags, so that what is inside it scrolls freely. */
export function DraggablePanel({
  bottomInset,
  onClose,
  children,
}: PropsWithChildren<{ bottomInset: number; onClose: () => void }>) {
  const [offset] = useState(() => new Animated.Value(0));
  const close = useLatest(onClose);
  const [drag] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dy }) => dy > 4,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderEnd: (_, { dy }) => {
        if (dy > DISMISS_DRAG) close.current();
        const delay = dy > DISMISS_DRAG ? SLIDE_MS : 0;
        Animated.timing(offset, {
          toValue: 0,
          duration: 150,
          delay,
          useNativeDriver: false,
        }).start();
      },
    }),
  );
  return (
    <Animated.View
      style={{
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.column,
        alignSelf: 'center',
        transform: [{ translateY: offset }],
      }}
    >
      <View
        onAccessibilityEscape={onClose}
        className="shrink rounded-t-sheet border-x border-t border-line bg-card"
        style={{ paddingBottom: bottomInset }}
      >
        <View {...drag.panHandlers}>
          <Pressable
            role="button"
            aria-label="Close sheet"
            hitSlop={8}
            onPress={onClose}
            className="h-7 items-center justify-center web:outline-none"
          >
            <View className="h-1 w-10 rounded-full bg-muted" />
          </Pressable>
        </View>
        {children}
      </View>
    </Animated.View>
  );
}
