import { WORDING } from '@founder-video/contract';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { cn } from '@/design/cn';

/** The badge never appears without its note. */
export function FeaturedMark({ className }: { className?: string }) {
  return (
    <View className={cn('flex-row flex-wrap items-center gap-x-2', className)}>
      <Badge label={WORDING.featured} tone="solid" />
      <Text variant="detail">{WORDING.notARecommendation}</Text>
    </View>
  );
}
