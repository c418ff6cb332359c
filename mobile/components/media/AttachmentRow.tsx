import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconButton, ProgressBar, Text } from '@/components/ui';
import { useLocalPhoto, type AttachmentItem } from '@/hooks/useAttachments';
import { absoluteUrl } from '@/services/serverAddress';
import type { UploadStatus } from '@/store/attachments';

function describe(status: UploadStatus): string {
  switch (status.phase) {
    case 'uploading':
      return `Uploading ${Math.floor(status.fraction * 100)}%`;
    case 'paused':
      return `Paused at ${Math.floor(status.fraction * 100)}%, and will resume by itself. ${status.reason}`;
    case 'processing':
      return 'Processing…';
    case 'ready':
      return 'Ready';
    case 'failed':
      return status.reason;
  }
}

function Thumbnail({ item }: { item: AttachmentItem }) {
  const local = useLocalPhoto(item);
  const media = item.status.phase === 'ready' ? item.status.media : undefined;
  const uri = media ? absoluteUrl(media.posterUrl ?? media.url) : local;
  return (
    <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-control bg-soft">
      <Icon name={item.type === 'video' ? 'videocam-outline' : 'image-outline'} tone="muted" />
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface AttachmentRowProps {
  item: AttachmentItem;
  name: string;
  /** While the draft is being sent. */
  locked?: boolean;
  onRetry: () => void;
  onRemove: () => void;
}

export function AttachmentRow({ item, name, locked, onRetry, onRemove }: AttachmentRowProps) {
  const { status } = item;
  const hasFailed = status.phase === 'failed';
  return (
    <Card role="group" aria-label={name} className="flex-row items-center gap-3 p-2">
      <Thumbnail item={item} />
      <View className="flex-1 gap-1">
        <Text variant="small" weight="semibold">
          {name}
        </Text>
        <View className="flex-row items-center gap-1">
          {status.phase === 'ready' && <Icon name="checkmark-circle" size={14} tone="accent" />}
          <Text
            variant="detail"
            tone={hasFailed ? 'danger' : 'muted'}
            role={hasFailed ? 'alert' : undefined}
            className="flex-1"
          >
            {describe(status)}
          </Text>
        </View>
        {'fraction' in status && <ProgressBar value={status.fraction} label={`${name} upload`} />}
      </View>
      <View className="flex-row">
        {hasFailed && (
          <IconButton icon="refresh" label={`Retry ${name}`} variant="plain" onPress={onRetry} />
        )}
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          variant="plain"
          tone="muted"
          disabled={locked}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}
