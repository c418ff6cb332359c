import type { ProfileContent } from '@founder-video/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { longDate, toCalendarDate } from '@/utils/dates';

interface TimelineProps {
  milestones: ProfileContent['milestones'];
  /** A milestone dated after this day was still a plan when the founders approved it. */
  asOf: Date;
}

export function Timeline({ milestones, asOf }: TimelineProps) {
  const inOrder = [...milestones].sort((a, b) => a.date.localeCompare(b.date));
  return (
    <View role="list" className="pt-1">
      {inOrder.map(({ date, title }, index) => {
        const isPlanned = date > toCalendarDate(asOf);
        const isLast = index === inOrder.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center pt-0.5">
              <View
                className={cn(
                  'size-3 rounded-full border-2',
                  isPlanned ? 'border-muted bg-page' : 'border-accent bg-accent',
                )}
              />
              {!isLast && <View className="mt-1 w-0.5 flex-1 rounded-full bg-line" />}
            </View>
            <View accessible className={cn('flex-1 gap-0.5', !isLast && 'pb-4')}>
              <Text variant="detail" weight="semibold" tone="muted">
                {isPlanned ? `Planned for ${longDate(date)}` : longDate(date)}
              </Text>
              <Text tone="secondary">{title}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
