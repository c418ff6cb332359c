import type { Message, Thread } from '@founder-video/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, View, type ListRenderItemInfo } from 'react-native';
import { loadNextPage, NextPageState } from '@/components/data/NextPage';
import { QueryState } from '@/components/data/QueryState';
import { Button, IconButton } from '@/components/ui';
import { useMessages, useReadReceipts } from '@/hooks/useMessages';
import { useUser } from '@/store/session';
import { dayLabel, isSameLocalDay } from '@/utils/dates';
import type { ThreadRow } from '@/utils/threadRows';
import { Bubble } from './Bubble';
import { ThreadSkeleton } from './ThreadSkeleton';

/** Within this many points of the newest message, the list follows what arrives. */
const NEAR_END = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

interface MessageListProps {
  thread: Thread;
  empty: ReactNode;
  onMenu: (message: Message) => void;
}

/** Inverted, so that it opens at the newest message and older pages never move what is on screen. */
export function MessageList({ thread, empty, onMenu }: MessageListProps) {
  const isFounder = useUser().role === 'founder';
  const { query, rows } = useMessages(thread);
  const list = useRef<FlatList<ThreadRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  useReadReceipts(thread, rows, isAtEnd);

  const scrollToEnd = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const justWritten = rows[0]?.unsent?.id;
  useEffect(() => {
    if (justWritten) scrollToEnd();
  }, [justWritten]);

  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerClassName="grow">
        {thread.id === null ? (
          empty
        ) : (
          <QueryState query={query} skeleton={<ThreadSkeleton />}>
            {() => empty}
          </QueryState>
        )}
      </ScrollView>
    );
  }

  const isOutgoing = ({ message }: ThreadRow) => !message || message.fromFounder === isFounder;
  const lastSeen = rows.find((row) => isOutgoing(row) && row.message?.seen);
  const hasNews = rows.some((row) => !isOutgoing(row) && !row.message?.seen);

  function renderRow({ item, index }: ListRenderItemInfo<ThreadRow>) {
    const { key: _key, ...row } = item;
    const above = rows[index + 1];
    const startsDay = above ? !isSameLocalDay(above.createdAt, row.createdAt) : !query.hasNextPage;
    return (
      <Bubble
        {...row}
        isOutgoing={isOutgoing(item)}
        showsSeen={item === lastSeen}
        day={startsDay ? dayLabel(row.createdAt) : undefined}
        startsTurn={!above || isOutgoing(above) !== isOutgoing(item)}
        onMenu={onMenu}
      />
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        testID="messages"
        inverted
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={14}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_PLACE}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y <= NEAR_END)}
        onEndReached={() => void loadNextPage(query)}
        onEndReachedThreshold={2}
        contentContainerStyle={{ paddingVertical: 12 }}
        ListFooterComponent={<NextPageState query={query} />}
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 right-4">
          {hasNews ? (
            <Button label="New messages" icon="arrow-down" size="sm" onPress={scrollToEnd} />
          ) : (
            <IconButton icon="arrow-down" label="Go to the newest message" onPress={scrollToEnd} />
          )}
        </View>
      )}
    </View>
  );
}
