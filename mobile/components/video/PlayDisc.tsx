import { View } from 'react-native';
import { Icon } from '@/components/ui';

export function PlayDisc() {
  return (
    <View
      pointerEvents="none"
      className="h-14 w-14 items-center justify-center rounded-full bg-black/60 pl-1"
    >
      <Icon name="play" size={26} tone="white" />
    </View>
  );
}
