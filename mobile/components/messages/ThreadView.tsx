import { READ_ONLY_REASONS, type ReadOnlyReason, type Thread } from '@founder-video/contract';
import { router } from 'expo-router';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { QueryState } from '@/components/data/QueryState';
import { EmptyState, Header, IconButton, Notice, Screen } from '@/components/ui';
import { useUnblock } from '@/hooks/useBlocks';
import type { StartupThread } from '@/hooks/useConversations';
import { useUser } from '@/store/session';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { RevealBar } from './RevealBar';
import { ThreadAvatar } from './ThreadAvatar';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useThreadMenu } from './useThreadMenu';

function ReadOnlyNotice({ reason, blockId }: { reason: ReadOnlyReason; blockId: string | null }) {
  const unblock = useUnblock();
  const undo = blockId
    ? { label: 'Unblock', onPress: () => void unblock(blockId) }
    : { label: 'Blocked users', onPress: () => router.push('/account/blocked') };
  return (
    <Notice icon="lock-closed-outline" action={reason === 'blocking' ? undo : undefined}>
      {READ_ONLY_REASONS[reason]}
    </Notice>
  );
}

function NoMessages({ thread }: { thread: Thread }) {
  const { role } = useUser();
  if (thread.readOnly) return <EmptyState icon="chatbubbles-outline" title="No messages to show" />;
  const message = {
    investor:
      'Ask anything. The founders are not told your name, or whether you follow, rate or would fund them.',
    founder: 'Ask about your profile, your team or anything else. Your co-founders read this too.',
    staff: 'Every founder of this startup reads this, as does the rest of the platform team.',
  }[role];
  const title = role === 'founder' ? 'Write to the platform team' : `Write to ${thread.title}`;
  return <EmptyState icon="chatbubbles-outline" title={title} message={message} />;
}

/** One screen for every kind of conversation and every role. */
export function ThreadView({ thread, unconfirmed }: StartupThread) {
  const { role } = useUser();
  const menu = useThreadMenu(thread);
  const { readOnly } = thread;

  const noMessages = <NoMessages thread={thread} />;
  // Offline there is nothing to wait for: a first message can be written straight away.
  const isAwaited = unconfirmed && !unconfirmed.isPaused && !readOnly;
  const empty = isAwaited ? (
    <QueryState query={unconfirmed} skeleton={<ThreadSkeleton />}>
      {() => noMessages}
    </QueryState>
  ) : (
    noMessages
  );

  return (
    <Screen
      header={
        <Header
          back
          title={thread.title}
          // A display name is free text, so it is never shown as if it were our own wording.
          subtitle={
            role === 'founder' && thread.nameRevealed ? 'Investor, name revealed' : undefined
          }
          leading={<ThreadAvatar thread={thread} size={40} />}
          actions={
            menu.openForThread && (
              <IconButton
                icon="ellipsis-horizontal"
                label="Conversation options"
                variant="plain"
                onPress={menu.openForThread}
              />
            )
          }
        />
      }
      footer={
        readOnly ? (
          <ReadOnlyNotice reason={readOnly} blockId={thread.blockId} />
        ) : (
          <Composer thread={thread} />
        )
      }
    >
      {role === 'investor' && <RevealBar thread={thread} isConfirmed={!unconfirmed} />}
      <OfflineBanner />
      <MessageList thread={thread} empty={empty} onMenu={menu.openForMessage} />
      {menu.sheets}
    </Screen>
  );
}
