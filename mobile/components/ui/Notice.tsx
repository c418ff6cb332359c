import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { cn } from '@/design/cn';
import type { Action } from '@/store/overlay';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const tones = {
  info: { box: 'bg-raised', color: 'accent', icon: 'information-circle-outline' },
  warning: { box: 'bg-warning/10', color: 'warning', icon: 'warning-outline' },
  danger: { box: 'bg-danger/10', color: 'danger', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  tone?: keyof typeof tones;
  icon?: IconName;
  title?: string;
  action?: Action;
  className?: string;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  action,
  className,
  children,
}: PropsWithChildren<NoticeProps>) {
  const look = tones[tone];
  const urgent = tone === 'danger';
  return (
    <View className={cn('flex-row items-center gap-2.5 rounded-control px-3', look.box, className)}>
      <Icon name={icon ?? look.icon} size={18} tone={look.color} />
      {/* The action moves below the words where the two do not fit side by side. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View
          accessible
          role={urgent ? 'alert' : undefined}
          aria-live={urgent ? 'polite' : undefined}
          className="shrink grow basis-36 py-2.5"
        >
          {title ? (
            <Text variant="small" weight="semibold">
              {title}
            </Text>
          ) : null}
          {children ? (
            <Text variant="small" tone="secondary" className="text-[13px] leading-[19px]">
              {children}
            </Text>
          ) : null}
        </View>
        {action && (
          <Tap
            onPress={() => action.onPress()}
            className="min-h-11 min-w-11 max-w-full justify-center"
          >
            <Text variant="small" weight="semibold" tone={look.color}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}
