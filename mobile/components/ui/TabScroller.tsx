import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './Chip';
import { Pinned } from './Pinned';
import { Tap } from './Tap';

export interface TabsProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  className?: string;
}

interface TabScrollerProps<Value extends string> extends TabsProps<Value> {
  renderTab: (label: string, selected: boolean) => ReactNode;
}

/** A row of tabs. Where they do not fit it scrolls sideways, and keeps the chosen one in the middle. */
export function TabScroller<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
  renderTab,
}: TabScrollerProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const middle = value && middles[value];

  useEffect(() => {
    if (middle && width) scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  return (
    <View role="tablist" aria-label={label} className={className}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        contentContainerClassName="grow px-1"
      >
        {options.map((option) => (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => ({ ...known, [option.value]: layout.x + layout.width / 2 }))
            }
            className="grow"
          >
            <Pinned>{renderTab(option.label, option.value === value)}</Pinned>
          </Tap>
        ))}
      </ScrollView>
    </View>
  );
}
