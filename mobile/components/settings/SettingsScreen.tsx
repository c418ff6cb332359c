import { router, useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Header, Row, RowGroup, Screen, SegmentedControl } from '@/components/ui';
import { setAppearance, useAppearance } from '@/design/appearance';
import { useUser } from '@/store/session';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { NotificationSettings } from './NotificationSettings';
import { SecuritySettings } from './SecuritySettings';

const APPEARANCES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen() {
  const appearance = useAppearance((state) => state.appearance);
  const { startupId } = useUser();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen tab scroll scrollRef={scrollRef} header={<Header title="Settings" />}>
      <AccountCard />
      {startupId && (
        <RowGroup title="Your startup">
          <Row
            icon="document-text-outline"
            label="Profile approval"
            onPress={() => router.push('/approval')}
          />
          <Row
            icon="chatbubbles-outline"
            label="Team chat"
            onPress={() => router.push('/team-chat')}
          />
        </RowGroup>
      )}
      <NotificationSettings />
      <SecuritySettings />
      <RowGroup title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={setAppearance}
          className="mt-2"
        />
      </RowGroup>
      <RowGroup title="Account">
        <AccountActions onCloseAccount={() => router.push('/account/close')} />
      </RowGroup>
    </Screen>
  );
}
