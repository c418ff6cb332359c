import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { paperThemes } from './libraryThemes';
import { SchemeContext } from './theme';
import { channelsOf, colors, cssNameOf, type Scheme } from './tokens';

const variablesOf = (scheme: Scheme) =>
  vars(
    Object.fromEntries(
      Object.entries(colors[scheme]).map(([name, hex]) => [
        `--${cssNameOf(name)}`,
        channelsOf(hex),
      ]),
    ),
  );

const variables = { dark: variablesOf('dark'), light: variablesOf('light') };

/** A view whose contents use one scheme, whatever the appearance setting says. */
export function ThemeScope({
  scheme,
  style,
  className = 'flex-1',
  ...view
}: ViewProps & { scheme: Scheme }) {
  return (
    <SchemeContext value={scheme}>
      <PaperThemeProvider theme={paperThemes[scheme]}>
        <View className={className} style={[variables[scheme], style]} {...view} />
      </PaperThemeProvider>
    </SchemeContext>
  );
}
