import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  PanResponder,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '@/design/theme';
import { ThemeScope } from '@/design/ThemeScope';
import { sizes } from '@/design/tokens';
import { useLatest } from '@/hooks/useLatest';
import { useIsCovered, useIsLocked } from '@/store/lock';
import { AboveKeyboard } from './AboveKeyboard';

const SLIDE_MS = 220;
const DISMISS_DRAG = 80;
// iOS freezes if a picker or another sheet is presented before it has dismissed this one.
const DISMISSAL_MS = 50;

// react-native-modal listens for Android's back button everywhere, which logs an error in a browser.
if (Platform.OS === 'web') BackHandler.addEventListener = () => ({ remove() {} });

interface SheetFrameProps {
  visible: boolean;
  label?: string;
  onClose: () => void;
  onClosed?: () => void;
  /** Drawn over the backdrop, above the panel. */
  overlay?: ReactNode;
}

/** The panel that slides up. It is a window of its own, so it steps aside while the app is locked. */
export function SheetFrame({
  visible,
  label,
  onClose,
  onClosed,
  overlay,
  children,
}: PropsWithChildren<SheetFrameProps>) {
  const scheme = useScheme();
  const locked = useIsLocked();
  const covered = useIsCovered();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : SLIDE_MS;

  // True from opening until the end of the closing slide.
  const [present, setPresent] = useState(visible);
  if (visible ? !present : present && locked) setPresent(visible);

  const latestOnClosed = useLatest(onClosed);
  const dismissal = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    if (!present) return;
    clearTimeout(dismissal.current);
    const reportClosed = () => latestOnClosed.current?.();
    return () => {
      dismissal.current = setTimeout(reportClosed, DISMISSAL_MS);
    };
  }, [present, latestOnClosed]);

  if (!present || locked) return null;
  return (
    <Modal
      aria-label={label}
      isVisible={visible}
      onBackButtonPress={onClose}
      onModalHide={() => setPresent(false)}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.6}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      {/* In a browser the window sits outside the app's colour variables. */}
      <ThemeScope scheme={scheme} style={{ opacity: covered ? 0 : 1 }}>
        <AboveKeyboard bottomInset={insets.bottom}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="grow"
            style={{ minHeight: insets.top + 24 }}
          />
          <DraggablePanel bottomInset={insets.bottom} onClose={onClose}>
            {children}
          </DraggablePanel>
        </AboveKeyboard>
        {overlay}
      </ThemeScope>
    </Modal>
  );
}

function DraggablePanel({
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
