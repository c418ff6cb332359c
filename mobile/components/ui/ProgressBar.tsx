import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { cn } from '@/design/cn';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  className?: string;
}

export function ProgressBar({ value, label, className }: ProgressBarProps) {
  return (
    <View className={cn('h-1.5 overflow-hidden rounded-full', className)}>
      <PaperProgressBar
        progress={value}
        aria-label={label}
        aria-valuenow={Math.round(value * 100)}
        style={{ height: '100%' }}
      />
    </View>
  );
}
