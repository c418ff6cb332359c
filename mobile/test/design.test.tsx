import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, LinkedText, Sheet, Text } from '@/components/ui';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ThemeScope } from '@/design/ThemeScope';
import { channelsOf, colors } from '@/design/tokens';
import { searchCountries } from '@/utils/countrySearch';
import { dayLabel, longDate, timeAgo, toCalendarDate, toDate } from '@/utils/dates';

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

function contrast(first: string, second: string) {
  const luminance = (hex: string) =>
    channelsOf(hex)
      .split(' ')
      .map((channel) => Number(channel) / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
      .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0.05);
  return Math.max(luminance(first) / luminance(second), luminance(second) / luminance(first));
}

test.each(['dark', 'light'])('%s text has a contrast of 4.5 on every ground', (scheme) => {
  const palette = colors[scheme];
  const pairs = ['ink', 'secondary', 'muted', 'accent', 'danger', 'warning']
    .flatMap((text) => ['page', 'card', 'raised', 'soft'].map((ground) => [text, ground]))
    .concat([
      ['onAccent', 'accent'],
      ['onAccent', 'danger'],
    ]);
  expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});

test('class names become the tokens’ values on a phone, in a dark part of a light app too', () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '-i', 'global.css'],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  render(
    <ThemeScope scheme="light">
      <Button label="Follow" />
      <ThemeScope scheme="dark">
        <Text variant="title" className="text-accent">
          Discover
        </Text>
      </ThemeScope>
    </ThemeScope>,
  );
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: 'rgba(138, 43, 226, 1)',
    minHeight: 48,
    borderRadius: 14,
  });
  expect(screen.getByText('Discover')).toHaveStyle({
    color: 'rgba(154, 240, 0, 1)',
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 26,
  });
});

test.each([
  ['on a screen', (text) => text],
  [
    'in an open sheet',
    (text) => (
      <Sheet visible onClose={() => {}}>
        {text}
      </Sheet>
    ),
  ],
])('a link that a user wrote opens only after a yes, %s', async (_place, wrap) => {
  openURL.mockClear();
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      {wrap(<LinkedText>See example.com/deck, not javascript:alert(1) or tel:123.</LinkedText>)}
      <OverlayHost />
    </SafeAreaProvider>,
  );
  const answer = async (label: string) => {
    fireEvent.press(screen.getByRole('link'));
    fireEvent.press(await screen.findByText(label, {}, { timeout: 30_000 }));
    await waitFor(() => expect(screen.queryByText(label) === null).toBe(true), { timeout: 30_000 });
  };

  await answer('Cancel');
  await answer('Open link');
  await waitFor(() => expect(openURL.mock.calls).toEqual([['https://example.com/deck']]), {
    timeout: 30_000,
  });
});

test.each([
  ['de', 'DE'],
  [' GERM', 'DE'],
  ['uk', 'GB'],
  ['U.S.A.', 'US'],
  ['côte', 'CI'],
  ['türkiye', 'TR'],
  ['réunion', 'RE'],
  ['united', 'AE'],
])('searching countries for "%s" puts %s first', (typed, code) => {
  expect(searchCountries(typed)[0].code).toBe(code);
});

test('a calendar date reads back as the same day', () => {
  const days = fc.date({
    min: new Date('1900-01-02'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(days, (date) => {
      const day = date.toISOString().slice(0, 10);
      expect(toCalendarDate(toDate(day))).toBe(day);
    }),
    { seed: 1 },
  );
  expect(longDate('2026-03-01')).toBe('1 March 2026');
});

test('times read as people say them', () => {
  const now = new Date(2027, 0, 6, 0, 30);
  const ago = (minutes: number) => new Date(now.getTime() - minutes * 60_000).toISOString();
  expect([-2, 0, 59, 60, 1440, 7 * 1440].map((minutes) => timeAgo(ago(minutes), now))).toEqual([
    'Just now',
    'Just now',
    '59m ago',
    '1h ago',
    '1d ago',
    '30 Dec 2026',
  ]);
  expect([29, 31, 1500].map((minutes) => dayLabel(ago(minutes), now))).toEqual([
    'Today',
    'Yesterday',
    '4 Jan',
  ]);
});
