import type { ProfileContent } from '@founder-video/contract';
import { View } from 'react-native';
import { Avatar, Text } from '@/components/ui';

export function TeamList({ team }: Pick<ProfileContent, 'team'>) {
  return (
    <View role="list" className="gap-3 pt-1">
      {team.map(({ name, role }, index) => (
        <View key={index} accessible role="listitem" className="flex-row items-center gap-3">
          <Avatar name={name} />
          <View className="flex-1">
            <Text weight="semibold">{name}</Text>
            <Text variant="small" tone="muted">
              {role}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
