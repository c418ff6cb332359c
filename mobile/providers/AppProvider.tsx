import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ThemeProvider } from '@/design/ThemeProvider';
import { queryClient } from '@/services/queryClient';
import { restoreSavedState } from '@/services/restoreSavedState';
import { startReportingSignOuts } from '@/services/signOut';
import '@/services/video/mediaCache';

void SplashScreen.preventAutoHideAsync();

/** Mounts inside the theme, so that the splash stays until the fonts are in too. */
function HideSplash() {
  useEffect(() => SplashScreen.hide(), []);
  return null;
}

/** What every screen needs, signed in or not. Screens are drawn once the saved state is read. */
export function AppProvider({ children }: PropsWithChildren) {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreSavedState().then(() => setIsRestored(true));
  }, []);
  useEffect(() => (isRestored ? startReportingSignOuts() : undefined), [isRestored]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          {isRestored && children}
          {isRestored && <HideSplash />}
          <OverlayHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
