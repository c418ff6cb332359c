import { useEffect, useState } from 'react';
import { biometrics, type BiometricsName } from '@/services/biometrics';
import { setBiometricsEnabled } from '@/services/lock';
import { useLock } from '@/store/lock';

interface Biometrics {
  /** Null where the phone has none set up. */
  name: BiometricsName | null;
  enabled: boolean;
  /** Turning it on asks for a scan first. It answers whether the change was made. */
  setEnabled: (enabled: boolean) => Promise<boolean>;
}

async function setEnabled(enabled: boolean): Promise<boolean> {
  if (enabled && !(await biometrics.verify('Confirm that it’s you'))) return false;
  await setBiometricsEnabled(enabled);
  return true;
}

export function useBiometrics(): Biometrics {
  const [name, setName] = useState<BiometricsName | null>(null);
  const enabled = useLock((lock) => lock.saved?.biometricsEnabled ?? false);
  const isAway = useLock((lock) => lock.leftAt !== null);

  // A face or finger can be added or removed while the app is away.
  useEffect(() => {
    if (!isAway) void biometrics.name().then(setName);
  }, [isAway]);

  return { name, enabled: enabled && name !== null, setEnabled };
}
