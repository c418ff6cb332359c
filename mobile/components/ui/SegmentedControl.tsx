import { ScrollView, View } from 'react-native';
import { cn } from '@/design/cn';
import type { Option } from './Chip';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Scrolls sideways when a narrow phone or large text leaves too little room. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={cn('overflow-hidden rounded-control border border-line bg-card', className)}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-1"
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Tap
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className="grow py-1"
            >
              <View
                className={cn(
                  'min-h-9 items-center justify-center rounded-[10px] px-2',
                  selected ? 'bg-accent' : 'bg-transparent',
                )}
              >
                <Text
                  weight="semibold"
                  variant="small"
                  tone={selected ? 'onAccent' : 'secondary'}
                  className="text-[13px]"
                >
                  {option.label}
                </Text>
              </View>
            </Tap>
          );
        })}
      </ScrollView>
    </View>
  );
}
