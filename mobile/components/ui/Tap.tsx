import { Pressable, type PressableProps } from 'react-native';
import { cn } from '@/design/cn';

export function Tap({ className, disabled, ...pressable }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={cn('active:opacity-70', disabled && 'opacity-50', className)}
      {...pressable}
    />
  );
}
