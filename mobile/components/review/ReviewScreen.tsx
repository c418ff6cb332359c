import type { Review } from '@founder-video/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { Header, Notice, Row, RowGroup, Screen, Text } from '@/components/ui';
import { useProfileDraft } from '@/hooks/useProfileDraft';
import { shortDate } from '@/utils/dates';
import { startupFacts } from '@/utils/startupFacts';
import { FounderRows } from './FounderRows';
import { NextStep } from './NextStep';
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
      <RowGroup title="Profile">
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
      </RowGroup>
      {contact && (
        <RowGroup title={`Applied on ${shortDate(review.createdAt)}`}>
          <Row icon="person-outline" label={contact.name} detail={contact.email} />
        </RowGroup>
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
