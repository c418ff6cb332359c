import { View } from 'react-native';
import type { ColorName } from '@/design/tokens';
import { Icon, type IconName } from './Icon';

export function IconDisc({ icon, tone = 'accent' }: { icon: IconName; tone?: ColorName }) {
  return (
    <View className="size-16 items-center justify-center rounded-full border border-line bg-raised">
      <Icon name={icon} size={28} tone={tone} />
    </View>
  );
}
