import { WORDING, type Thread } from '@founder-video/contract';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';
import { CountBadge, countLabel, Icon, Tap, Text, type Tone } from '@/components/ui';
import { useMessageDraft, useUnsentMessages } from '@/hooks/useMessageDraft';
import { useUser } from '@/store/session';
import { clockTime, dayLabel } from '@/utils/dates';
import { oneLine } from '@/utils/threadRows';
import { ThreadAvatar } from './ThreadAvatar';

type RowThread = Pick<Thread, 'kind' | 'title' | 'posterUrl' | 'nameRevealed'> &
  Partial<Pick<Thread, 'unreadCount' | 'lastMessage' | 'readOnly'>>;

interface Preview {
  lead?: string;
  tone?: Tone;
  text: string;
}

function usePreview({ lastMessage, unreadCount }: RowThread, address: string): Preview {
  const isFounder = useUser().role === 'founder';
  const [draft] = useMessageDraft(address);
  const unsent = useUnsentMessages().filter(({ input }) => input.params.id === address);
  const refused = unsent.find(({ refusal }) => refusal !== null);
  const pending = unsent.at(-1);
  if (refused) return { lead: 'Not sent', tone: 'danger', text: refused.input.body.text };
  if (pending) return { lead: WORDING.pending, text: pending.input.body.text };
  if (draft.text.trim() && !unreadCount) return { lead: 'Draft', tone: 'accent', text: draft.text };
  if (!lastMessage) return { text: 'No messages yet' };
  const ownSide = lastMessage.fromFounder === isFounder ? 'Your team' : undefined;
  return { lead: lastMessage.mine ? 'You' : ownSide, text: lastMessage.text };
}

function timeLabel(iso: string): string {
  const day = dayLabel(iso);
  return day === 'Today' ? clockTime(iso) : day;
}

interface ConversationRowProps {
  thread: RowThread;
  /** Where its drafts and unsent messages go. */
  address: string;
  href: Href;
}

export function ConversationRow({ thread, address, href }: ConversationRowProps) {
  const { title, lastMessage, readOnly, unreadCount = 0 } = thread;
  const { lead, tone = 'muted', text } = usePreview(thread, address);
  const time = lastMessage && timeLabel(lastMessage.createdAt);
  const isUnread = unreadCount > 0;
  const preview = oneLine(text.slice(0, 200));
  // In the order shown, so that voice control finds the row by its visible words.
  const spoken = [
    title,
    time,
    lead,
    preview,
    isUnread && `${countLabel(unreadCount)} unread`,
    readOnly && 'read-only',
  ];

  return (
    <View className="justify-center">
      <Tap
        role="link"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => router.push(href)}
        className="pl-20 pr-4"
      >
        <View className="min-h-[78px] justify-center gap-0.5 border-b border-line py-3">
          {/* The time moves below a title that needs the whole line. */}
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="max-w-full flex-row items-center gap-1.5">
              <Text weight="bold" numberOfLines={2} className="shrink">
                {title}
              </Text>
              {thread.nameRevealed && <Icon name="eye-outline" size={15} tone="accent" />}
              {readOnly && <Icon name="lock-closed-outline" size={14} tone="muted" />}
            </View>
            <Text variant="detail" tone={isUnread ? 'accent' : 'muted'}>
              {time}
            </Text>
          </View>
          <View className="flex-row items-center gap-3">
            <Text
              variant="small"
              tone={isUnread ? 'ink' : 'muted'}
              weight={isUnread ? 'semibold' : 'regular'}
              numberOfLines={2}
              className="flex-1"
            >
              {lead && <Text variant="small" tone={tone}>{`${lead}: `}</Text>}
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Tap>
      {/* Outside the link, or its initials would count among the link's visible words. */}
      <View pointerEvents="none" className="absolute left-4">
        <ThreadAvatar thread={thread} size={52} />
      </View>
    </View>
  );
}
