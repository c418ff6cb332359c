import { WORDING, type NotificationKind, type Role } from '@founder-video/contract';
import {
  Notice,
  RowGroup,
  Skeleton,
  SkeletonGroup,
  SwitchRow,
  type IconName,
} from '@/components/ui';
import { useNotificationPermission, useNotificationPrefs } from '@/hooks/useNotifications';
import { messageOf } from '@/services/apiError';
import { useUser } from '@/store/session';

const ROWS: { kind: NotificationKind; label: string; icon: IconName }[] = [
  { kind: 'newUpdate', label: 'New update from followed', icon: 'newspaper-outline' },
  { kind: 'commentReply', label: 'Comment reply', icon: 'arrow-undo-outline' },
  { kind: 'newMessage', label: 'New message', icon: 'chatbubble-outline' },
  { kind: 'featured', label: 'Featured startups', icon: 'sparkles-outline' },
  { kind: 'productNews', label: 'Product news', icon: 'megaphone-outline' },
];

/** Founders and staff follow nobody, and staff write no comments. */
const NEVER_SENT_TO: Record<Role, NotificationKind[]> = {
  investor: [],
  founder: ['newUpdate'],
  staff: ['newUpdate', 'commentReply'],
};

export function NotificationSettings() {
  const { role } = useUser();
  const rows = ROWS.filter(({ kind }) => !NEVER_SENT_TO[role].includes(kind));
  const { query, pending, set } = useNotificationPrefs();
  const { isAllowed, turnOn } = useNotificationPermission();
  const prefs = query.data;
  const whyMissing = query.isPaused
    ? 'These load as soon as you are connected again.'
    : query.error && !query.isFetching && messageOf(query.error);
  return (
    <RowGroup title="Notifications">
      {!isAllowed && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          action={{ label: 'Turn on', onPress: turnOn }}
          className="my-1"
        >
          {WORDING.notificationsOff}
        </Notice>
      )}
      {!prefs && whyMissing && (
        <Notice
          icon="cloud-offline-outline"
          action={{ label: 'Retry', onPress: query.refetch }}
          className="my-1"
        >
          {whyMissing}
        </Notice>
      )}
      {!prefs && !whyMissing && (
        <SkeletonGroup>
          {rows.map(({ kind }) => (
            <Skeleton key={kind} className="my-2 h-10 rounded-xl" />
          ))}
        </SkeletonGroup>
      )}
      {prefs &&
        rows.map(({ kind, ...row }) => (
          <SwitchRow
            key={kind}
            {...row}
            value={pending[kind] ?? prefs[kind]}
            onValueChange={(isOn) => set(kind, isOn)}
          />
        ))}
    </RowGroup>
  );
}
