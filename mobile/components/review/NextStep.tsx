import { statusAfter, type Review } from '@founder-video/contract';
import { router } from 'expo-router';
import { Button } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { confirm } from '@/store/overlay';

/** The one step that moves this startup on. */
export function NextStep({ review, hasEdits }: { review: Review; hasEdits: boolean }) {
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
