import { useEffect, useId, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/design/cn';
import { addSheet, dismissQuestion, removeSheet, useOverlay } from '@/store/overlay';
import { Pinned } from './Pinned';
import { QuestionPanel } from './QuestionPanel';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { Toast } from './Toast';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  /** Runs once the sheet has gone: the moment to open a picker or another sheet. */
  onClosed?: () => void;
  title?: string;
  description?: string;
  /** Stays in view below the scrolling contents. */
  footer?: ReactNode;
  /** Turn it off when the contents are a list that scrolls by itself. */
  scroll?: boolean;
}

export function Sheet({
  visible,
  onClose,
  onClosed,
  title,
  description,
  footer,
  scroll = true,
  children,
}: PropsWithChildren<SheetProps>) {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const hosting = useOverlay((state) => state.sheets.at(-1) === id) && visible;
  // iOS shows one window at a time, so a question takes the place of an open sheet's contents.
  const question = useOverlay((state) => (hosting ? state.question : null));
  const [heights, setHeights] = useState({ frame: 0, contents: 0 });
  const overflows = heights.contents > heights.frame + 1;

  useEffect(() => {
    if (visible) addSheet(id);
  }, [id, visible]);

  function answer(confirmed: boolean) {
    dismissQuestion();
    question?.resolve(confirmed);
  }

  const heading = title ? (
    <View className="gap-1 pb-1">
      <Text variant="title" aria-level={2} className="text-[22px] leading-7">
        {title}
      </Text>
      {description ? (
        <Text variant="small" tone="secondary">
          {description}
        </Text>
      ) : null}
    </View>
  ) : null;

  return (
    <SheetFrame
      visible={visible}
      label={question?.title ?? title ?? 'Options'}
      onClose={question ? () => answer(false) : onClose}
      onClosed={() => {
        removeSheet(id);
        onClosed?.();
      }}
      overlay={hosting && <Toast position={{ top }} />}
    >
      {question && <QuestionPanel question={question} onAnswer={answer} />}
      <View className="shrink" style={{ display: question ? 'none' : 'flex' }}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent: { layout } }) =>
              setHeights((known) => ({ ...known, frame: layout.height }))
            }
            onContentSizeChange={(_, contents) => setHeights((known) => ({ ...known, contents }))}
            contentContainerClassName={cn('gap-3 px-4', footer ? 'pb-2' : 'pb-4')}
          >
            {heading}
            {children}
          </ScrollView>
        ) : (
          <View className="shrink gap-3 px-4">
            {heading}
            {children}
          </View>
        )}
        {footer ? (
          <View
            className={cn(
              'gap-2 border-t px-4 pb-4 pt-2',
              overflows ? 'border-line' : 'border-transparent',
            )}
          >
            <Pinned>{footer}</Pinned>
          </View>
        ) : null}
      </View>
    </SheetFrame>
  );
}
