import { View } from 'react-native';
import { TabScroller, Text } from '@/components/ui';
import { cn } from '@/design/cn';

export const SECTION_BAR_HEIGHT = 48;

interface SectionBarProps {
  sections: string[];
  chosen: string | undefined;
  onChoose: (section: string) => void;
}

export function SectionBar({ sections, chosen, onChoose }: SectionBarProps) {
  return (
    <View style={{ height: SECTION_BAR_HEIGHT }}>
      <TabScroller
        label="Sections"
        options={sections.map((title) => ({ value: title, label: title }))}
        value={chosen}
        onChange={onChoose}
        className="flex-1 border-b border-line bg-page px-0.5"
        renderTab={(title, selected) => (
          <View
            className={cn(
              'mx-2.5 flex-1 items-center justify-center border-b-2 pt-0.5',
              selected ? 'border-accent' : 'border-transparent',
            )}
          >
            <Text variant="small" weight="semibold" tone={selected ? 'ink' : 'muted'}>
              {title}
            </Text>
          </View>
        )}
      />
    </View>
  );
}
