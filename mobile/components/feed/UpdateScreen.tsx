import type { Comment } from '@founder-video/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { QueryState } from '@/components/data/QueryState';
import { Button, EmptyState, Header, Screen, SkeletonRows, Text } from '@/components/ui';
import { useComments } from '@/hooks/useComments';
import { useDraft } from '@/hooks/useDraft';
import { useUpdate } from '@/hooks/useUpdates';
import { useUser } from '@/store/session';
import type { CommentRow } from '@/utils/commentRows';
import { goBack } from '@/utils/navigation';
import { CommentComposer, type ReplyTarget } from './CommentComposer';
import { CommentItem, UnsentItem } from './CommentItem';
import { UpdateCard } from './UpdateCard';
import { UpdateSkeleton } from './UpdateSkeleton';
import { useContentMenu } from './useContentMenu';

function UpdateDetail({ id }: { id: string }) {
  const user = useUser();
  const { query, update, isGone } = useUpdate(id);
  const comments = useComments(id);
  const menu = useContentMenu(goBack);
  const [replyTo, setReplyTo] = useDraft<ReplyTarget | null>(`reply:${id}`, null);
  const input = useRef<TextInput>(null);
  const list = useRef<FlashListRef<CommentRow>>(null);
  const rowToShow = useRef<string>(undefined);

  useEffect(() => {
    const index = comments.rows.findIndex((row) => row.id === rowToShow.current);
    if (index < 0) return;
    rowToShow.current = undefined;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [comments.rows]);

  const header = <Header back title="Update" />;
  if (!update) {
    return (
      <Screen header={header}>
        <ScrollView contentContainerClassName="grow">
          {isGone ? (
            <EmptyState
              icon="eye-off-outline"
              title="This update is not available"
              message="It may have been deleted, or you may have blocked its author."
              action={{ label: 'Go back', onPress: goBack }}
            />
          ) : (
            <QueryState query={query} skeleton={<UpdateSkeleton />}>
              {() => null}
            </QueryState>
          )}
          {comments.rows.map(
            (row) =>
              row.kind === 'unsent' && (
                <UnsentItem key={row.id} entry={row.entry} isReply={false} />
              ),
          )}
        </ScrollView>
      </Screen>
    );
  }

  const mayComment = user.role === 'investor' || user.startupId === update.startup.id;
  const openMenu = (comment: Comment) =>
    menu.openForComment(comment, () => void comments.remove(comment.id));

  function reply({ id, author, mine }: Comment) {
    setReplyTo({ id, author: mine ? 'yourself' : author });
    input.current?.focus();
  }

  function send(text: string) {
    rowToShow.current = comments.send(text, replyTo?.id);
    setReplyTo(null);
  }

  const composer = (
    <CommentComposer
      updateId={id}
      inputRef={input}
      replyTo={replyTo}
      onCancelReply={() => setReplyTo(null)}
      onSend={send}
    />
  );
  return (
    <Screen header={header} footer={mayComment && composer}>
      <OfflineBanner />
      <PagedList<CommentRow>
        ref={list}
        query={comments.query}
        items={comments.rows}
        onPull={() => void query.refetch()}
        getItemType={(row) => row.kind}
        ListHeaderComponent={
          <>
            <UpdateCard whole update={update} onMenu={menu.openForUpdate} />
            <Text variant="heading" className="px-4 pb-2 pt-4">
              Comments
            </Text>
          </>
        }
        renderItem={({ item }) =>
          item.kind === 'more' ? (
            <Button
              label="Show more comments"
              variant="secondary"
              size="sm"
              loading={comments.query.isFetchingNextPage}
              onPress={() => void comments.query.fetchNextPage()}
              className="mx-4 my-2"
            />
          ) : (
            <CommentItem row={item} onMenu={openMenu} onReply={mayComment ? reply : undefined} />
          )
        }
        // Pages that loaded by themselves would push a comment just written out of sight.
        onEndReached={null}
        skeleton={<SkeletonRows count={2} />}
        empty={
          <Text variant="small" tone="muted" className="px-4 pb-6">
            {user.role === 'investor'
              ? 'No comments yet. Ask the team a question, or tell them what you think.'
              : 'No comments yet.'}
          </Text>
        }
      />
      {menu.sheets}
    </Screen>
  );
}

export function UpdateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UpdateDetail key={id} id={id} />;
}
