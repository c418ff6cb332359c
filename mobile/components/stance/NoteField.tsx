import { LIMITS } from '@founder-video/contract';
import { View } from 'react-native';
import { OutboxStatus } from '@/components/data/OutboxStatus';
import { TextField } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNote } from '@/hooks/useNote';
import type { StanceSubject } from '@/utils/stance';

const TOO_LONG = `A note can be at most ${LIMITS.note.toLocaleString('en')} characters. Shorten it to save it.`;

const HINTS = {
  untouched: 'Saved as you type',
  saving: 'Saving…',
  saved: 'Saved',
  tooLong: undefined,
};

interface NoteFieldProps {
  startup: StanceSubject;
  autoFocus?: boolean;
}

function NoteEditor({ startup, autoFocus }: NoteFieldProps) {
  const { text, setText, status, unsent } = useNote(startup);
  const isWaiting = !useIsOnline() && status === 'saving';
  const hint = isWaiting ? 'Pending. Kept on this phone until you are online.' : HINTS[status];
  return (
    <View className="gap-2">
      <TextField
        label="Private note"
        placeholder="What stood out? What would you ask?"
        multiline
        autoFocus={autoFocus}
        limit={LIMITS.note}
        value={text}
        onChangeText={setText}
        hint={unsent?.refusal ? undefined : hint}
        error={status === 'tooLong' ? TOO_LONG : undefined}
      />
      {unsent?.refusal ? <OutboxStatus entry={unsent} /> : null}
    </View>
  );
}

export function NoteField(props: NoteFieldProps) {
  return <NoteEditor key={props.startup.id} {...props} />;
}
