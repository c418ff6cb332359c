import { useEffect, useState } from 'react';
import { PromptScreen } from '@/components/auth/PromptScreen';
import { Button, IconButton, Screen } from '@/components/ui';
import { useBiometrics } from '@/hooks/useBiometrics';
import { biometrics } from '@/services/biometrics';
import { remainingWaitMs, unlock } from '@/services/lock';
import { signOut } from '@/services/signOut';
import { useIsCovered } from '@/store/lock';
import { biometricsIcon } from './biometricsIcon';
import { VerifyPasscode } from './VerifyPasscode';

async function unlockByBiometrics() {
  if (remainingWaitMs() === 0 && (await biometrics.verify('Unlock Founder Video'))) unlock();
}

export function LockScreen() {
  const [hasForgotten, setHasForgotten] = useState(false);
  const { name, enabled } = useBiometrics();
  const isAway = useIsCovered();

  useEffect(() => {
    if (enabled && !isAway) void unlockByBiometrics();
  }, [enabled, isAway]);

  // Sheets never show above the lock, so this question is a page of its own.
  if (hasForgotten) {
    return (
      <PromptScreen
        icon="key-outline"
        title="Forgot your passcode?"
        message="Sign out, then sign in again to choose a new one. Anything unsent will wait for you."
      >
        <Button label="Sign out" onPress={() => void signOut({ keepUnsent: true })} />
        <Button label="Cancel" variant="secondary" onPress={() => setHasForgotten(false)} />
      </PromptScreen>
    );
  }
  return (
    <Screen scroll>
      <VerifyPasscode
        title="Enter your passcode"
        hint="Founder Video is locked."
        onVerified={unlock}
        corner={
          enabled &&
          name && (
            <IconButton
              icon={biometricsIcon(name)}
              label={`Unlock with ${name}`}
              variant="plain"
              tone="accent"
              size={56}
              onPress={() => void unlockByBiometrics()}
            />
          )
        }
      />
      <Button
        label="Forgot passcode"
        variant="ghost"
        size="sm"
        onPress={() => setHasForgotten(true)}
      />
    </Screen>
  );
}
