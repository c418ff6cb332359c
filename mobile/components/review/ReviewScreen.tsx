import { statusAfter, type Review } from '@founder-video/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { Button, Header, Notice, Row, Screen, Text } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { useProfileDraft } from '@/hooks/useProfileDraft';
import { confirm } from '@/store/overlay';
import { shortDate } from '@/utils/dates';
import { startupFacts } from '@/utils/startupFacts';
import { FounderRows } from './FounderRows';
import { ReviewLoader } from './ReviewLoader';
import { StatusBadges } from './StatusBadges';
import { VisibilityRows } from './VisibilityRows';

function Standing({ review: { status, suspensionReason, revision } }: { review: Review }) {
  if (status === 'suspended') {
    return (
      <Notice tone="danger" title="Hidden from investors">
        {suspensionReason}
      </Notice>
    );
  }
  if (status === 'applied') {
    return <Notice>Picking it up invites the contact to the app as a founder.</Notice>;
  }
  if (revision?.state === 'changes_requested') {
    return (
      <Notice tone="warning" title="The founders asked for changes">
        {revision.note}
      </Notice>
    );
  }
  if (revision?.state === 'sent') {
    return (
      <Notice icon="time-outline">
        {`Sent to the founders on ${shortDate(revision.createdAt)}. Investors see it once they approve.`}
      </Notice>
    );
  }
  return null;
}

/** The one step that moves this startup on. */
function NextStep({ review, hasEdits }: { review: Review; hasEdits: boolean }) {
  const params = { id: review.id };
  const pickUp = useDecision('pickUpStartup', 'Picked up');
  const restore = useDecision('restoreStartup', 'Restored');
  const send = useDecision('sendForApproval', 'Sent to the founders');

  async function confirmAndSend() {
    const isSure = await confirm({
      title: 'Send this draft for approval?',
      message: 'The founders get it exactly as it is now. It goes live when one of them approves.',
      confirmLabel: 'Send',
    });
    if (isSure) send.take({ params, body: { version: review.draft.version } });
  }

  if (statusAfter('pickUp', review.status)) {
    return (
      <Button label="Pick up" loading={pickUp.isPending} onPress={() => pickUp.take({ params })} />
    );
  }
  if (!statusAfter('sendForApproval', review.status)) {
    return (
      <Button
        label="Restore"
        loading={restore.isPending}
        onPress={() => restore.take({ params })}
      />
    );
  }
  if (hasEdits) {
    return (
      <Button
        label="Finish your edits"
        onPress={() => router.push(`/staff/startups/${review.id}/edit`)}
      />
    );
  }
  const isSettled = review.status !== 'in_review' && review.revision?.state !== 'changes_requested';
  return (
    <Button
      label="Send for approval"
      variant={isSettled ? 'secondary' : 'primary'}
      loading={send.isPending}
      onPress={() => void confirmAndSend()}
    />
  );
}

function StartupReview({ review }: { review: Review }) {
  const { id, contact, founders, revision } = review;
  const { hasEdits } = useProfileDraft(review);
  const flags = { hasFounders: founders.length > 0, revisionState: revision?.state ?? null };
  return (
    <Screen
      scroll
      header={
        <>
          <Header back title="Startup review" />
          <OfflineBanner />
        </>
      }
      footer={<NextStep review={review} hasEdits={hasEdits} />}
    >
      <View className="gap-1">
        <Text variant="title" aria-level={2}>
          {review.name}
        </Text>
        <Text variant="detail" tone="muted">
          {startupFacts(review.draft.content)}
        </Text>
        <Text tone="secondary">{review.tagline}</Text>
        <StatusBadges startup={{ ...review, ...flags }} />
      </View>
      <Standing review={review} />
      <SettingsGroup title="Profile">
        <Row
          icon="eye-outline"
          label="Preview"
          detail="As investors will see it"
          onPress={() => router.push(`/staff/startups/${id}/preview`)}
        />
        <Row
          icon="create-outline"
          label="Edit draft"
          detail={hasEdits ? 'You have unsaved edits' : undefined}
          onPress={() => router.push(`/staff/startups/${id}/edit`)}
        />
      </SettingsGroup>
      {contact && (
        <SettingsGroup title={`Applied on ${shortDate(review.createdAt)}`}>
          <Row icon="person-outline" label={contact.name} detail={contact.email} />
        </SettingsGroup>
      )}
      <FounderRows review={review} />
      <VisibilityRows review={review} />
    </Screen>
  );
}

export function ReviewScreen() {
  return (
    <ReviewLoader title="Startup review">
      {(review) => <StartupReview key={review.id} review={review} />}
    </ReviewLoader>
  );
}
