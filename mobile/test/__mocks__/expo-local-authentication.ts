import { phone } from '../support/phone';

export const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 };

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const getEnrolledLevelAsync = async () =>
  phone.biometrics.isEnrolled ? SecurityLevel.BIOMETRIC_STRONG : SecurityLevel.SECRET;
export const supportedAuthenticationTypesAsync = async () => [AuthenticationType.FINGERPRINT];

export async function authenticateAsync() {
  // The system's prompt takes the focus from the app.
  phone.setAppState('inactive');
  await Promise.resolve();
  phone.setAppState('active');
  const { isEnrolled, recognises } = phone.biometrics;
  return isEnrolled && recognises
    ? { success: true }
    : { success: false, error: isEnrolled ? 'authentication_failed' : 'not_enrolled' };
}
