import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** iOS blurs the app. Android blanks it, with a flag that also refuses screenshots. */
export async function coverInAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(1);
  if (Platform.OS === 'android') await preventScreenCaptureAsync();
}
