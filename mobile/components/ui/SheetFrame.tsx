import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '@/design/theme';
import { ThemeScope } from '@/design/ThemeScope';
import { textScaleLimits } from '@/design/tokens';
import { useLatest } from '@/hooks/useLatest';
import { useIsCovered, useIsLocked } from '@/store/lock';
import { AboveKeyboard } from './AboveKeyboard';
import { DraggablePanel, SLIDE_MS } from './DraggablePanel';
import { TextScaleLimit } from './Pinned';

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
            className="grow web:outline-none"
            style={{ minHeight: insets.top + 24 }}
          />
          <DraggablePanel bottomInset={insets.bottom} onClose={onClose}>
            {/* A sheet may be opened from a pinned bar, whose limit is not its own. */}
            <TextScaleLimit value={textScaleLimits.content}>{children}</TextScaleLimit>
          </DraggablePanel>
        </AboveKeyboard>
        {overlay}
      </ThemeScope>
    </Modal>
  );
}
