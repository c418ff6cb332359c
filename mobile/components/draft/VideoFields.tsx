import { LIMITS, type Review } from '@founder-video/contract';
import { View } from 'react-native';
import { VideoUploadField } from '@/components/media/VideoUploadField';
import { Button, Notice, Text, TextField } from '@/components/ui';
import { InlineVideo } from '@/components/video/InlineVideo';
import { useCaptionFile, useDraftPitch } from '@/hooks/useProfileDraft';
import { messageOf } from '@/services/apiError';
import { confirm } from '@/store/overlay';
import { videoOfPitch } from '@/utils/playback/video';
import { typedCaptions } from '@/utils/profileDraft';
import type { FieldsProps } from './ProfileFields';
import { RowsEditor } from './RowsEditor';

const SECONDS = { inputMode: 'decimal', className: 'flex-1' } as const;

export function VideoFields({ review, draft, errorAt }: FieldsProps & { review: Review }) {
  const { captions } = draft.values;
  const pitch = useDraftPitch(review, draft.newPitchId);
  const captionFile = useCaptionFile(async (read) => {
    const question = {
      title: 'Replace the captions?',
      message: `The ${read.length} in the file take the place of the ${captions.length} in the draft.`,
      confirmLabel: 'Replace',
    };
    if (captions.length === 0 || (await confirm(question))) {
      draft.change('captions', typedCaptions(read));
    }
  });

  return (
    <>
      <InlineVideo
        video={videoOfPitch(pitch)}
        label="the pitch"
        captions={draft.content?.captions}
        className="h-60 flex-none rounded-card"
      />
      {draft.newPitchId && (
        <Notice action={{ label: 'Undo', onPress: () => draft.changePitch(null) }}>
          The new video replaces the old one when you save.
        </Notice>
      )}
      <VideoUploadField
        draftKey={`pitch:${review.id}`}
        label="Replace the video"
        onReady={({ id }) => draft.changePitch(id)}
      />
      <Text variant="heading">Captions</Text>
      <Button
        label="Read an SRT or WebVTT file"
        icon="document-text-outline"
        variant="secondary"
        loading={captionFile.isPending}
        onPress={() => captionFile.mutate()}
      />
      {captionFile.error && <Notice tone="danger">{messageOf(captionFile.error)}</Notice>}
      <RowsEditor
        noun="caption"
        rows={captions}
        blank={{ start: captions.at(-1)?.end ?? '0', end: '', text: '' }}
        limit={LIMITS.captionCues}
        onChange={(rows) => draft.change('captions', rows)}
        errorAt={(path) => errorAt(`captions.${path}`)}
      >
        {(bind) => (
          <>
            <View className="flex-row gap-3">
              <TextField label="From second" {...SECONDS} {...bind('start')} />
              <TextField label="To second" {...SECONDS} {...bind('end')} />
            </View>
            <TextField label="Text" multiline {...bind('text')} />
          </>
        )}
      </RowsEditor>
    </>
  );
}
