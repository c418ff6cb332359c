import { useLocalSearchParams } from 'expo-router';
import { QueryState } from '@/components/data/QueryState';
import { Header, Screen } from '@/components/ui';
import { useComments } from '@/hooks/useComments';
import { useUpdate } from '@/hooks/useUpdates';
import { UnsentItem } from './CommentItem';
import { UpdateDetail } from './UpdateDetail';
import { UpdateSkeleton } from './UpdateSkeleton';

const GONE = {
  title: 'This update is not available',
  message: 'It may have been deleted, or you may have blocked its author.',
};

function LoadedUpdate({ id }: { id: string }) {
  const { query, update } = useUpdate(id);
  const comments = useComments(id);
  if (update) {
    return <UpdateDetail update={update} comments={comments} onPull={() => void query.refetch()} />;
  }
  return (
    <Screen scroll padded={false} header={<Header back title="Update" />}>
      <QueryState query={query} skeleton={<UpdateSkeleton />} gone={GONE} />
      {/* What was written to an update that is gone can still be copied and discarded. */}
      {comments.rows.map(
        (row) =>
          row.kind === 'unsent' && <UnsentItem key={row.id} entry={row.entry} isReply={false} />,
      )}
    </Screen>
  );
}

export function UpdateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoadedUpdate key={id} id={id} />;
}
