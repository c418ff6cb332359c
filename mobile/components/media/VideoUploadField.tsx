import { VIDEO_LIMITS, type MediaItem } from '@founder-video/contract';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useAttachments } from '@/hooks/useAttachments';
import { AttachmentRow } from './AttachmentRow';
import { PickOutcome } from './PickOutcome';

interface VideoUploadFieldProps {
  /** Names the upload, so that it resumes here after the app restarts. */
  draftKey: string;
  label: string;
  /** Called once for each finished video. From then on, keeping its id is up to the caller. */
  onReady: (video: MediaItem) => void;
}

/** A button that picks one video, and that video's progress until the server has processed it. */
export function VideoUploadField({ draftKey, label, onReady }: VideoUploadFieldProps) {
  const attachments = useAttachments(draftKey, 1);
  const [item] = attachments.items;
  const finished = item?.status.phase === 'ready' ? item.status.media : undefined;

  const handOver = useEffectEvent((video: MediaItem) => {
    onReady(video);
    if (item) attachments.release(item);
  });
  useEffect(() => finished && handOver(finished), [finished]);

  return (
    <View className="gap-2">
      {item ? (
        <AttachmentRow
          item={item}
          name="New video"
          onRetry={() => attachments.retry(item)}
          onRemove={() => attachments.remove(item)}
        />
      ) : (
        <Button
          label={label}
          icon="videocam-outline"
          variant="secondary"
          loading={attachments.isAdding}
          onPress={() => void attachments.add('library', ['video'])}
        />
      )}
      <Text variant="detail" tone="muted">
        {`Up to ${VIDEO_LIMITS}.`}
      </Text>
      <PickOutcome attachments={attachments} />
    </View>
  );
}
