import { DarkTheme, DefaultTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts, type Scheme } from './tokens';

function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const ours = colors[scheme];
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: ours.accent,
      onPrimary: ours.onAccent,
      background: ours.page,
      surface: ours.card,
      onSurface: ours.ink,
      surfaceVariant: ours.soft,
      onSurfaceVariant: ours.muted,
      outline: ours.line,
      error: ours.danger,
      inverseSurface: ours.ink,
      inverseOnSurface: ours.page,
      inversePrimary: ours.page,
    },
  };
}

function navigationTheme(scheme: Scheme): typeof DefaultTheme {
  const ours = colors[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: ours.accent,
      background: ours.page,
      card: ours.page,
      text: ours.ink,
      border: ours.line,
      notification: ours.accent,
    },
  };
}

export const paperThemes = { dark: paperTheme('dark'), light: paperTheme('light') };
export const navigationThemes = { dark: navigationTheme('dark'), light: navigationTheme('light') };
