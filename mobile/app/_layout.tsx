import '@/global.css';
import { Stack } from 'expo-router';
import { LockGate } from '@/components/lock/LockGate';
import { CrashScreen } from '@/components/navigation/CrashScreen';
import { AppProvider } from '@/providers/AppProvider';

export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout() {
  return (
    <AppProvider>
      <LockGate>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </LockGate>
    </AppProvider>
  );
}
