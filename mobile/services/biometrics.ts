import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

export type BiometricsName = 'Face ID' | 'Touch ID' | 'biometrics';

export const biometrics = {
  /** What to call it on this phone, or null where none is set up. */
  async name(): Promise<BiometricsName | null> {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    if (Platform.OS !== 'ios') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
  },

  async verify(promptMessage: string): Promise<boolean> {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel: 'Cancel',
      // The phone's own code must not open the app, and neither may a camera that a photo fools.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
};
