import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, PropsWithChildren } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppearance } from './appearance';
import { navigationThemes, paperThemes } from './libraryThemes';
import { ThemeScope } from './ThemeScope';

const bundledFonts = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

// Paper would otherwise load a second icon font.
const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const [fontsLoaded, fontError] = useFonts(bundledFonts);
  const appearance = useAppearance((state) => state.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // A phone measures text once, so it waits for the fonts. A browser swaps them in as they arrive.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;

  return (
    <PaperProvider theme={paperThemes[scheme]} settings={paperSettings}>
      <NavigationThemeProvider value={navigationThemes[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeScope scheme={scheme} className="flex-1 bg-page">
          {children}
        </ThemeScope>
      </NavigationThemeProvider>
    </PaperProvider>
  );
}
