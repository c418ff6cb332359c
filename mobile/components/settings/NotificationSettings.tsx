import { WORDING, type NotificationKind, type Role } from '@founder-video/contract';
import { QueryState } from '@/components/data/QueryState';
import { Notice, SwitchRow, type IconName } from '@/components/ui';
import { useNotificationPermission, useNotificationPrefs } from '@/hooks/useNotifications';
import { useUser } from '@/store/session';
import { SettingsGroup } from './SettingsGroup';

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
  return (
    <SettingsGroup title="Notifications">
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
      <QueryState query={query}>
        {(prefs) =>
          rows.map(({ kind, ...row }) => (
            <SwitchRow
              key={kind}
              {...row}
              value={pending[kind] ?? prefs[kind]}
              onValueChange={(isOn) => set(kind, isOn)}
            />
          ))
        }
      </QueryState>
    </SettingsGroup>
  );
}
