import type { PressableProps } from 'react-native';
import { cn } from '@/design/cn';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';

const variants = {
  primary: { box: 'bg-accent', tone: 'onAccent' },
  secondary: { box: 'border-line bg-card', tone: 'ink' },
  ghost: { box: '', tone: 'accent' },
  danger: { box: 'bg-danger', tone: 'onAccent' },
  dangerGhost: { box: '', tone: 'danger' },
  overlay: { box: 'border-white/30 bg-black/50', tone: 'white' },
} as const;

/** A faded fill looks muddy, so a filled button turns grey instead. */
const unavailable = { box: 'bg-soft opacity-100', tone: 'muted' } as const;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  size?: 'md' | 'sm';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  icon,
  loading = false,
  disabled,
  className,
  ...pressable
}: ButtonProps) {
  const isFilled = variant === 'primary' || variant === 'danger';
  const { box, tone } = disabled && isFilled && !loading ? unavailable : variants[variant];
  return (
    <Tap
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 border border-transparent py-2',
        size === 'md' ? 'min-h-12 rounded-control px-4' : 'min-h-11 rounded-full px-4',
        box,
        loading && 'opacity-80',
        className,
      )}
      {...pressable}
    >
      {loading ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text
        variant={size === 'md' ? 'body' : 'small'}
        weight={variant === 'primary' ? 'bold' : 'semibold'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tap>
  );
}
