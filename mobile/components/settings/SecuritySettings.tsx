import { router } from 'expo-router';
import { biometricsIcon } from '@/components/lock/biometricsIcon';
import { Row, RowGroup, SwitchRow } from '@/components/ui';
import { useBiometrics } from '@/hooks/useBiometrics';
import { useUser } from '@/store/session';

export function SecuritySettings() {
  const { role } = useUser();
  const { name, enabled, setEnabled } = useBiometrics();
  return (
    <RowGroup title="Privacy and security">
      <Row
        icon="shield-checkmark-outline"
        label="Privacy"
        detail="What founders can and cannot see"
        onPress={() => router.push('/privacy')}
      />
      {role !== 'staff' && (
        <Row
          icon="ban-outline"
          label="Blocked users"
          onPress={() => router.push('/account/blocked')}
        />
      )}
      <Row
        icon="keypad-outline"
        label="Change passcode"
        onPress={() => router.push('/account/passcode')}
      />
      <SwitchRow
        icon={biometricsIcon(name ?? 'biometrics')}
        label={`Unlock with ${name ?? 'biometrics'}`}
        detail={name ? undefined : 'Not set up on this device'}
        disabled={!name}
        value={enabled}
        onValueChange={(isOn) => void setEnabled(isOn)}
      />
    </RowGroup>
  );
}
