import type { PressableProps } from 'react-native';
import { cn } from '@/design/cn';
import { sizes, type ColorName } from '@/design/tokens';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

const variants = {
  outline: { box: 'border border-line bg-card', tone: 'ink' },
  plain: { box: '', tone: 'ink' },
  accent: { box: 'bg-accent', tone: 'onAccent' },
  overlay: { box: 'border border-white/15 bg-black/50', tone: 'white' },
} as const;

export interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof variants;
  tone?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  tone,
  size = sizes.touch,
  className,
  ...pressable
}: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      className={cn('items-center justify-center rounded-full', variants[variant].box, className)}
      style={{ width: size, height: size }}
      {...pressable}
    >
      <Icon name={icon} size={size / 2} tone={tone ?? variants[variant].tone} />
    </Tap>
  );
}
