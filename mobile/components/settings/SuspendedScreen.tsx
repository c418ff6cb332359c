import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, IconDisc, Screen, Text } from '@/components/ui';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { messageOf } from '@/services/apiError';
import { toast } from '@/store/overlay';
import { useUser } from '@/store/session';
import { AccountActions } from './AccountActions';
import { CloseAccountScreen } from './CloseAccountScreen';

/** Takes the place of the whole app while the account is suspended. */
export function SuspendedScreen() {
  const { suspensionReason } = useUser();
  const [isClosing, setIsClosing] = useState(false);
  const me = useRouteQuery('getMe');
  const contact = useRouteQuery('about').data?.operatorContact;

  async function checkAgain() {
    const { data, error } = await me.refetch();
    if (error) toast(messageOf(error));
    else if (data?.status === 'suspended') toast('Your account is still suspended.');
  }

  if (isClosing) return <CloseAccountScreen onBack={() => setIsClosing(false)} />;
  return (
    <Screen scroll>
      <View className="grow justify-center gap-4 pt-8">
        <IconDisc icon="pause-outline" tone="danger" />
        <Text variant="title">Your account is suspended</Text>
        <Card className="gap-1">
          <Text variant="small" weight="semibold" tone="muted">
            The platform team's reason
          </Text>
          <Text>{suspensionReason ?? 'None was given.'}</Text>
        </Card>
        {contact ? (
          <Text selectable variant="small" tone="secondary">
            {`If you think this is a mistake, contact ${contact}`}
          </Text>
        ) : null}
        <Button
          label="Check again"
          variant="secondary"
          loading={me.isFetching}
          onPress={() => void checkAgain()}
        />
      </View>
      <AccountActions onCloseAccount={() => setIsClosing(true)} />
    </Screen>
  );
}
