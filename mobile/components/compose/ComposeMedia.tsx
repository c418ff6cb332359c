import { LIMITS, VIDEO_LIMITS } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { AttachmentRow } from '@/components/media/AttachmentRow';
import { PickOutcome } from '@/components/media/PickOutcome';
import { ActionSheet, Button, Text } from '@/components/ui';
import type { Attachments } from '@/hooks/useAttachments';

interface ComposeMediaProps {
  attachments: Attachments;
  locked: boolean;
}

export function ComposeMedia({ attachments, locked }: ComposeMediaProps) {
  const { items, isAdding, add } = attachments;
  const [isChoosingCamera, setIsChoosingCamera] = useState(false);
  const disabled = locked || isAdding || items.length >= LIMITS.updateMedia;

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" weight="semibold" tone="secondary" className="shrink">
          Photos and videos
        </Text>
        <Text variant="detail" tone="muted">
          {`${items.length} / ${LIMITS.updateMedia}`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Library"
          icon="images-outline"
          variant="secondary"
          className="grow"
          disabled={disabled}
          onPress={() => void add('library', ['photo', 'video'])}
        />
        <Button
          label="Camera"
          icon="camera-outline"
          variant="secondary"
          className="grow"
          disabled={disabled}
          onPress={() => setIsChoosingCamera(true)}
        />
      </View>
      <Text variant="detail" tone="muted" className="pb-1">
        {`Videos can be up to ${VIDEO_LIMITS}. Location data is removed.`}
      </Text>
      <PickOutcome attachments={attachments} />
      {items.map((item, index) => (
        <AttachmentRow
          key={item.key}
          item={item}
          name={`${item.type === 'video' ? 'Video' : 'Photo'} ${index + 1}`}
          locked={locked}
          onRetry={() => attachments.retry(item)}
          onRemove={() => attachments.remove(item)}
        />
      ))}
      <ActionSheet
        visible={isChoosingCamera}
        onClose={() => setIsChoosingCamera(false)}
        title="Camera"
        actions={[
          {
            label: 'Take a photo',
            icon: 'camera-outline',
            onPress: () => add('camera', ['photo']),
          },
          {
            label: 'Record a video',
            icon: 'videocam-outline',
            onPress: () => add('camera', ['video']),
          },
        ]}
      />
    </View>
  );
}
