import { View } from 'react-native';
import { cn } from '@/design/cn';
import { Text } from './Text';

export const countLabel = (count: number): string => (count > 99 ? '99+' : String(count));

/** It keeps its size at any text size. The control that holds it says the count aloud. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      className={cn(
        'h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
    >
      <Text variant="detail" weight="bold" tone="onAccent" allowFontScaling={false}>
        {countLabel(count)}
      </Text>
    </View>
  );
}
