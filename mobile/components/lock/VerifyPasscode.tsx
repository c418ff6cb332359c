import { useState, type ReactNode } from 'react';
import { usePasscodeWait } from '@/hooks/usePasscodeWait';
import { checkPasscode, FREE_TRIES } from '@/services/lock';
import { useLock } from '@/store/lock';
import { PasscodeEntry } from './PasscodeEntry';

interface VerifyPasscodeProps {
  title: string;
  hint: string;
  /** Hidden during a wait. */
  corner?: ReactNode;
  onVerified: () => void;
}

export function VerifyPasscode({ corner, onVerified, ...wording }: VerifyPasscodeProps) {
  const waitSeconds = usePasscodeWait();
  const triesLeft = useLock((lock) => FREE_TRIES - (lock.saved?.failedAttempts ?? 0));
  const [wasWrong, setWasWrong] = useState(false);

  function errorText() {
    if (waitSeconds > 0) return `Too many wrong tries. Try again in ${waitSeconds} s.`;
    if (!wasWrong || triesLeft < 1) return undefined;
    return `Wrong passcode. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left before a wait.`;
  }

  async function check(passcode: string) {
    const isRight = await checkPasscode(passcode);
    setWasWrong(!isRight);
    if (isRight) onVerified();
  }

  return (
    <PasscodeEntry
      {...wording}
      error={errorText()}
      disabled={waitSeconds > 0}
      corner={waitSeconds === 0 && corner}
      onComplete={check}
    />
  );
}
