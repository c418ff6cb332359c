import { useState } from 'react';
import { PASSCODE_LENGTH, setPasscode } from '@/services/lock';
import { PasscodeEntry } from './PasscodeEntry';

/** Takes a new passcode twice and saves it. */
export function ChoosePasscode({ title, onSaved }: { title: string; onSaved: () => unknown }) {
  const [first, setFirst] = useState<string>();
  const [didDiffer, setDidDiffer] = useState(false);

  async function take(passcode: string) {
    if (passcode === first) {
      await setPasscode(passcode);
      await onSaved();
    } else {
      setDidDiffer(first !== undefined);
      setFirst(first === undefined ? passcode : undefined);
    }
  }

  return (
    <PasscodeEntry
      title={first ? 'Enter it again' : title}
      hint={
        first
          ? 'Once more, to rule out a slip.'
          : `${PASSCODE_LENGTH} digits that never leave this device.`
      }
      error={didDiffer ? "Those didn't match. Choose a passcode again." : undefined}
      onComplete={take}
    />
  );
}
