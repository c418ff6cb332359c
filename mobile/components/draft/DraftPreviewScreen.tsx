import type { Review } from '@founder-video/contract';
import { ProfilePreview } from '@/components/profile/ProfilePreview';
import { ReviewLoader } from '@/components/review/ReviewLoader';
import { Header, Screen } from '@/components/ui';
import { useDraftPitch, useProfileDraft } from '@/hooks/useProfileDraft';

function DraftPreview({ review }: { review: Review }) {
  const { content, hasEdits, newPitchId } = useProfileDraft(review);
  const pitch = useDraftPitch(review, content ? newPitchId : null);
  const edited = content ? 'With your unsaved edits' : 'Without your unfinished edits';
  return (
    <Screen
      header={
        <Header back title="Preview" subtitle={hasEdits ? edited : 'As investors will see it'} />
      }
    >
      <ProfilePreview content={content ?? review.draft.content} pitch={pitch} />
    </Screen>
  );
}

export function DraftPreviewScreen() {
  return (
    <ReviewLoader title="Preview">{(review) => <DraftPreview review={review} />}</ReviewLoader>
  );
}
