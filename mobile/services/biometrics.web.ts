import type { biometrics as phoneBiometrics } from './biometrics';

export const biometrics: typeof phoneBiometrics = {
  name: async () => null,
  verify: async () => false,
};
