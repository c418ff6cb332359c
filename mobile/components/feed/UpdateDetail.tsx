import type { Comment, Update } from '@founder-video/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { Button, Header, Screen, SkeletonRows, Text } from '@/components/ui';
import type { useComments } from '@/hooks/useComments';
import { useDraft } from '@/hooks/useDraft';
import { useUser } from '@/store/session';
import type { CommentRow } from '@/utils/commentRows';
import { goBack } from '@/utils/navigation';
import { CommentComposer, type ReplyTarget } from './CommentComposer';
import { CommentItem } from './CommentItem';
import { UpdateCard } from './UpdateCard';
import { useContentMenu } from './useContentMenu';

interface UpdateDetailProps {
  update: Update;
  comments: ReturnType<typeof useComments>;
  onPull: () => void;
}

/** An update above its comments. */
export function UpdateDetail({ update, comments, onPull }: UpdateDetailProps) {
  const { id } = update;
  const user = useUser();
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
    <Screen header={<Header back title="Update" />} footer={mayComment && composer}>
      <OfflineBanner />
      <PagedList<CommentRow>
        ref={list}
        query={comments.query}
        items={comments.rows}
        onPull={onPull}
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
