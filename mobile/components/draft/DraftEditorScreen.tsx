import type { Review } from '@founder-video/contract';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { ReviewLoader } from '@/components/review/ReviewLoader';
import { Button, Header, IconButton, Notice, Screen, SegmentedControl } from '@/components/ui';
import { useProfileDraft } from '@/hooks/useProfileDraft';
import { messageOf } from '@/services/apiError';
import { confirm, toast } from '@/store/overlay';
import { PART_LABELS, type Part } from '@/utils/profileDraft';
import { ConflictCard } from './ConflictCard';
import {
  BasicFields,
  FaqFields,
  MilestoneFields,
  SectionFields,
  SECTIONS,
  TeamFields,
} from './ProfileFields';
import { VideoFields } from './VideoFields';

const PAGES = [
  { value: 'basics', label: 'Basics', parts: ['name', 'tagline'], Fields: BasicFields },
  { value: 'story', label: 'Story', parts: SECTIONS, Fields: SectionFields },
  { value: 'video', label: 'Video', parts: ['captions'], Fields: VideoFields },
  { value: 'team', label: 'Team', parts: ['team'], Fields: TeamFields },
  { value: 'faq', label: 'FAQ', parts: ['faqs'], Fields: FaqFields },
  { value: 'milestones', label: 'Milestones', parts: ['milestones'], Fields: MilestoneFields },
] as const;
type Page = (typeof PAGES)[number];

function DraftEditor({ review }: { review: Review }) {
  const draft = useProfileDraft(review);
  const scrollRef = useRef<ScrollView>(null);
  const [page, setPage] = useState<Page>(PAGES[0]);
  const [isChecked, setIsChecked] = useState(false);
  const problems = isChecked ? draft.problems : {};
  const faultyParts = [...new Set(Object.keys(draft.problems).map((path) => path.split('.')[0]))];

  function open(next: Page = page) {
    setPage(next);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  /** Gives the content if it can be used, or else turns to what is in the way. */
  function check() {
    setIsChecked(!draft.content);
    if (draft.content && draft.conflicts.length === 0) return draft.content;
    open(PAGES.find(({ parts }) => parts.some((part) => faultyParts.includes(part))));
  }

  function save() {
    const content = check();
    if (content) draft.save.mutate(content, { onSuccess: () => toast('Draft saved') });
  }

  async function discard() {
    const isSure = await confirm({
      title: 'Discard your edits?',
      message: 'The draft goes back to how it was last saved.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) draft.discard();
  }

  const header = (
    <>
      <Header
        back
        title="Edit draft"
        subtitle={draft.hasEdits ? 'Unsaved, kept on this phone' : review.name}
        actions={
          draft.hasEdits && (
            <IconButton
              icon="arrow-undo-outline"
              label="Discard edits"
              variant="plain"
              onPress={() => void discard()}
            />
          )
        }
      />
      <OfflineBanner />
      <SegmentedControl
        label="Parts of the profile"
        options={PAGES}
        value={page.value}
        onChange={(value) => open(PAGES.find((other) => other.value === value))}
        className="mx-4 mt-3"
      />
    </>
  );
  const obstacle =
    draft.conflicts.length > 0
      ? 'Choose a version at the top.'
      : isChecked && faultyParts.length > 0
        ? `Check: ${faultyParts.map((part) => PART_LABELS[part as Part]).join(', ')}.`
        : draft.save.error && `${messageOf(draft.save.error)} Your edits are kept.`;
  const footer = (
    <>
      {obstacle ? <Notice tone="danger">{obstacle}</Notice> : null}
      <View className="flex-row gap-2">
        <Button
          label="Preview"
          variant="secondary"
          className="flex-1"
          onPress={() => check() && router.push(`/staff/startups/${review.id}/preview`)}
        />
        <Button
          label={draft.hasEdits ? 'Save draft' : 'Saved'}
          className="flex-1"
          disabled={!draft.hasEdits}
          loading={draft.save.isPending}
          onPress={save}
        />
      </View>
    </>
  );

  return (
    <Screen scroll scrollRef={scrollRef} header={header} footer={footer}>
      {draft.conflicts.map((part) => (
        <ConflictCard key={part} draft={draft} part={part} />
      ))}
      <page.Fields review={review} draft={draft} errorAt={(path) => problems[path]} />
    </Screen>
  );
}

export function DraftEditorScreen() {
  return (
    <ReviewLoader title="Edit draft">
      {(review) => <DraftEditor key={review.id} review={review} />}
    </ReviewLoader>
  );
}
