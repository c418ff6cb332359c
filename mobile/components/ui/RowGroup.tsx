import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function RowGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="pt-2">
      <Text
        role="heading"
        aria-level={2}
        variant="small"
        weight="semibold"
        tone="muted"
        className="pb-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
