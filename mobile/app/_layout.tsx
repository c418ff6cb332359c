import '@/global.css';
import { Stack } from 'expo-router';
import { CrashScreen } from '@/components/navigation/CrashScreen';
import { AppProvider } from '@/providers/AppProvider';

export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout() {
  return (
    <AppProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppProvider>
  );
}
