import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { cn } from '@/design/cn';

export const SECTION_BAR_HEIGHT = 48;
/** Leaves the tab before the chosen one in view. */
const LEAD_IN = 96;

interface SectionBarProps {
  sections: string[];
  chosen: string | undefined;
  onChoose: (section: string) => void;
}

export function SectionBar({ sections, chosen, onChoose }: SectionBarProps) {
  const scroller = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const start = chosen === undefined ? undefined : starts[chosen];

  useEffect(() => {
    if (start !== undefined) scroller.current?.scrollTo({ x: Math.max(0, start - LEAD_IN) });
  }, [start]);

  return (
    <View
      role="tablist"
      aria-label="Sections"
      className="border-b border-line bg-page"
      style={{ height: SECTION_BAR_HEIGHT }}
    >
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-1.5"
      >
        {sections.map((section) => (
          <Tap
            key={section}
            role="tab"
            aria-selected={section === chosen}
            onPress={() => onChoose(section)}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [section]: layout.x }))
            }
            className="px-2.5"
          >
            <View
              className={cn(
                'flex-1 justify-center border-b-2 pt-0.5',
                section === chosen ? 'border-accent' : 'border-transparent',
              )}
            >
              <Text variant="small" weight="semibold" tone={section === chosen ? 'ink' : 'muted'}>
                {section}
              </Text>
            </View>
          </Tap>
        ))}
      </ScrollView>
    </View>
  );
}
