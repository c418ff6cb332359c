import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/design/cn';
import { AboveKeyboard } from './AboveKeyboard';
import { Pinned } from './Pinned';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Puts the contents in a padded scroll view. Leave it off for a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** The tab bar below already clears the home bar. */
  tab?: boolean;
  padded?: boolean;
}

export function Screen({
  header,
  footer,
  scroll,
  scrollRef,
  tab,
  padded = scroll,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const bottomInset = tab ? 0 : bottom;
  return (
    <View className="flex-1 bg-page">
      <AboveKeyboard bottomInset={bottomInset}>
        <View
          className="w-full max-w-column flex-1 self-center"
          style={{
            paddingTop: top,
            paddingLeft: left,
            paddingRight: right,
            paddingBottom: bottomInset,
          }}
        >
          {header}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={cn('grow gap-4', padded && 'p-4')}
            >
              {children}
            </ScrollView>
          ) : (
            <View className={cn('flex-1', padded && 'px-4')}>{children}</View>
          )}
          {footer ? (
            <View className="gap-2 border-t border-line bg-page px-4 py-3">
              <Pinned>{footer}</Pinned>
            </View>
          ) : null}
        </View>
      </AboveKeyboard>
    </View>
  );
}
