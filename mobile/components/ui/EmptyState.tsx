import { View } from 'react-native';
import type { Action } from '@/store/overlay';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <IconDisc icon={icon} />
      <Text variant="heading" className="mt-2 max-w-80 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button label={action.label} onPress={() => action.onPress()} className="mt-3 px-6" />
      )}
    </View>
  );
}
