import { View } from 'react-native';
import { cn } from '@/design/cn';
import { TabScroller, type TabsProps } from './TabScroller';
import { Text } from './Text';

export function SegmentedControl<Value extends string>({ className, ...tabs }: TabsProps<Value>) {
  return (
    <TabScroller
      {...tabs}
      className={cn('overflow-hidden rounded-control border border-line bg-card', className)}
      renderTab={(label, selected) => (
        <View
          className={cn(
            'my-1 min-h-9 items-center justify-center rounded-[10px] px-2',
            selected ? 'bg-accent' : 'bg-transparent',
          )}
        >
          <Text
            weight="semibold"
            variant="small"
            tone={selected ? 'onAccent' : 'secondary'}
            className="text-[13px]"
          >
            {label}
          </Text>
        </View>
      )}
    />
  );
}
