import { View } from 'react-native';
import { cn } from '@/design/cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const tones = {
  solid: { box: 'bg-accent', text: 'onAccent' },
  accent: { box: 'bg-accent/10', text: 'accent' },
  neutral: { box: 'bg-soft', text: 'muted' },
  danger: { box: 'bg-danger/10', text: 'danger' },
  warning: { box: 'bg-warning/10', text: 'warning' },
} as const;

export type BadgeTone = keyof typeof tones;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'accent', icon, className }: BadgeProps) {
  const { box, text } = tones[tone];
  // The outer row keeps the pill as narrow as its label in a column, and centred in a row.
  return (
    <View className={cn('max-w-full flex-row items-center', className)}>
      <View className={cn('shrink flex-row items-center gap-1 rounded-card px-2.5 py-1', box)}>
        {icon && <Icon name={icon} size={12} tone={text} />}
        <Text variant="detail" weight="semibold" tone={text} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
