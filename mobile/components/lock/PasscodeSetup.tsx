import { useState } from 'react';
import { PromptScreen } from '@/components/auth/PromptScreen';
import { Button, Screen } from '@/components/ui';
import { useBiometrics } from '@/hooks/useBiometrics';
import { biometrics, type BiometricsName } from '@/services/biometrics';
import { unlock } from '@/services/lock';
import { signOut } from '@/services/signOut';
import { ChoosePasscode } from './ChoosePasscode';
import { biometricsIcon } from './biometricsIcon';

export function PasscodeSetup() {
  const [offered, setOffered] = useState<BiometricsName>();

  async function offerBiometrics() {
    const name = await biometrics.name();
    if (name) setOffered(name);
    else unlock();
  }

  if (offered) return <BiometricsOffer name={offered} />;
  return (
    <Screen scroll>
      <ChoosePasscode title="Choose a passcode" onSaved={offerBiometrics} />
      <Button
        label="Use another account"
        variant="ghost"
        size="sm"
        onPress={() => void signOut({ keepUnsent: true })}
      />
    </Screen>
  );
}

function BiometricsOffer({ name }: { name: BiometricsName }) {
  const { setEnabled } = useBiometrics();

  async function accept() {
    if (await setEnabled(true)) unlock();
  }

  return (
    <PromptScreen
      icon={biometricsIcon(name)}
      title={`Unlock with ${name}?`}
      message="Your passcode will still work. You can change this in Settings."
    >
      <Button label={`Use ${name}`} onPress={() => void accept()} />
      <Button label="Not now" variant="ghost" onPress={unlock} />
    </PromptScreen>
  );
}
