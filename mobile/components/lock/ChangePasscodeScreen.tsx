import { useState } from 'react';
import { Header, Screen } from '@/components/ui';
import { useIsLocked } from '@/store/lock';
import { toast } from '@/store/overlay';
import { goBack } from '@/utils/navigation';
import { ChoosePasscode } from './ChoosePasscode';
import { VerifyPasscode } from './VerifyPasscode';

export function ChangePasscodeScreen() {
  // The lock starts the steps over, and keeps its own digits from reaching this keypad too.
  const isLocked = useIsLocked();
  return (
    <Screen scroll header={<Header back title="Change passcode" />}>
      {!isLocked && <Steps />}
    </Screen>
  );
}

function Steps() {
  const [isVerified, setIsVerified] = useState(false);

  function finish() {
    toast('Passcode changed');
    goBack();
  }

  return isVerified ? (
    <ChoosePasscode title="Choose a new passcode" onSaved={finish} />
  ) : (
    <VerifyPasscode
      title="Current passcode"
      hint="First, the one you use now."
      onVerified={() => setIsVerified(true)}
    />
  );
}
