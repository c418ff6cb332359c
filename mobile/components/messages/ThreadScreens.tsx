import type { Conversation } from '@founder-video/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { QueryState } from '@/components/data/QueryState';
import { Header, Screen } from '@/components/ui';
import { useConversation, useStartupThread, useTeamChat } from '@/hooks/useConversations';
import { useMessageDraft, useUnsentMessages } from '@/hooks/useMessageDraft';
import { quoteOf, threadRows } from '@/utils/threadRows';
import { Bubble } from './Bubble';
import { ThreadSkeleton } from './ThreadSkeleton';
import { ThreadView } from './ThreadView';

const GONE = {
  title: 'This conversation is not available',
  message: 'It has ended, or the link is not complete.',
};

function LoadedThread({ query, id }: { query: UseQueryResult<Conversation>; id?: string }) {
  const unsent = useUnsentMessages().filter(({ input }) => input.params.id === id);
  if (query.data) return <ThreadView thread={query.data} />;
  return (
    <Screen scroll padded={false} header={<Header back title="Conversation" />}>
      <QueryState query={query} skeleton={<ThreadSkeleton />} gone={GONE} />
      {/* What was written to a conversation that is gone can still be copied and discarded. */}
      {threadRows([], unsent)
        .reverse()
        .map(({ key, ...row }) => (
          <Bubble key={key} {...row} isOutgoing startsTurn />
        ))}
    </Screen>
  );
}

export function ConversationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoadedThread key={id} id={id} query={useConversation(id)} />;
}

export function TeamChatScreen() {
  return <LoadedThread query={useTeamChat()} />;
}

/** An investor's thread with a startup, before or after the first message. */
export function StartupThreadScreen() {
  const {
    id,
    section,
    quote: quoted,
  } = useLocalSearchParams<{ id: string; section?: string; quote?: string }>();
  const [, setDraft] = useMessageDraft(id);

  useEffect(() => {
    const quote = quoteOf(section?.toString(), quoted?.toString());
    if (!quote) return;
    setDraft((draft) => ({ ...draft, quote }));
    // From here on the draft holds it, so a reload does not bring a sent quote back.
    router.setParams({ section: undefined, quote: undefined });
  }, [section, quoted, setDraft]);

  return <ThreadView key={id} {...useStartupThread(id)} />;
}
