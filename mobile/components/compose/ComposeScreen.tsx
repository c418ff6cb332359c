import { LIMITS } from '@founder-video/contract';
import { NoTeam } from '@/components/approval/NoTeam';
import { Button, Header, IconButton, Notice, Screen, Text, TextField } from '@/components/ui';
import { useCompose } from '@/hooks/useCompose';
import { useOwnStartup } from '@/hooks/useOwnStartup';
import { confirm, toast } from '@/store/overlay';
import { useUser } from '@/store/session';
import { goBack } from '@/utils/navigation';
import { ComposeMedia } from './ComposeMedia';

export function ComposeScreen() {
  const compose = useCompose();
  const { startupId } = useUser();
  const startup = useOwnStartup().data;

  async function publish() {
    if (!(await compose.publish())) return;
    toast('Update published');
    goBack();
  }

  async function discard() {
    const isSure = await confirm({
      title: 'Discard this draft?',
      message: 'Its text, photos and videos will be removed.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) compose.discard();
  }

  const header = (
    <Header
      back
      title="New update"
      subtitle={compose.hasDraft ? 'Draft saved' : undefined}
      actions={
        compose.hasDraft && (
          <IconButton
            icon="trash-outline"
            label="Discard draft"
            variant="plain"
            tone="muted"
            disabled={compose.isPublishing}
            onPress={discard}
          />
        )
      }
    />
  );

  if (!startupId)
    return (
      <Screen scroll header={header}>
        <NoTeam />
      </Screen>
    );

  const footer = (
    <>
      {compose.problem && <Notice tone="danger">{compose.problem}</Notice>}
      {compose.waitingFor && (
        <Text variant="detail" tone="muted" aria-live="polite" className="text-center">
          {compose.waitingFor}
        </Text>
      )}
      <Button
        label="Publish"
        loading={compose.isPublishing}
        disabled={compose.waitingFor !== undefined}
        onPress={publish}
      />
    </>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {startup && startup.status !== 'live' && (
        <Notice icon="time-outline">
          Write now and publish once your profile is live. Your draft is kept until then.
        </Notice>
      )}
      <TextField
        label="What's new?"
        placeholder="A milestone, a lesson, a look behind the scenes"
        multiline
        numberOfLines={7}
        limit={LIMITS.update}
        value={compose.text}
        error={compose.textError}
        readOnly={compose.isPublishing}
        onChangeText={compose.setText}
      />
      <ComposeMedia attachments={compose.attachments} locked={compose.isPublishing} />
    </Screen>
  );
}
