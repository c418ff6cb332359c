import { WORDING } from '@founder-video/contract';
import { View } from 'react-native';
import { Icon, Pinned, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-soft px-4 py-2">
      <Icon name="cloud-offline-outline" size={16} tone="secondary" />
      <Pinned>
        <Text variant="small" weight="semibold" tone="secondary" className="shrink">
          {WORDING.offline}
        </Text>
      </Pinned>
    </View>
  );
}
