import { View, type ViewProps } from 'react-native';
import { cn } from '@/design/cn';

export function Card({ className, ...view }: ViewProps) {
  return (
    <View className={cn('rounded-card border border-line bg-card p-4', className)} {...view} />
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={cn('h-px bg-line', className)} />;
}
