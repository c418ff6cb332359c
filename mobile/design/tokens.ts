import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type Colors = (typeof palette)[Scheme];
export type ColorName = keyof Colors;

/** The values are JSON so that the app config and the icon script read the same ones. */
export const colors: Record<Scheme, Colors> = palette;

/** Phones pick a bundled weight by family name, not by `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

/** Font size and line height. */
export const typeScale = {
  display: [34, 40],
  title: [26, 32],
  heading: [18, 24],
  body: [16, 24],
  small: [14, 20],
  detail: [12, 16],
} as const;

/** How far text follows the phone's text size. What is large already, or never scrolls, grows less. */
export const textScaleLimits = { content: 2, title: 1.6, pinned: 1.4, tabBar: 1.1 } as const;

export const radii = { control: 14, card: 20, sheet: 24 } as const;

export const sizes = { touch: 44, button: 48, gutter: 16, tabBar: 68, column: 680 } as const;

/** `#9AF000` as `154 240 0`, the form in which Tailwind can add an opacity. */
export function channelsOf(hex: string): string {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');
}

export function withOpacity(hex: string, opacity: number): string {
  return `rgba(${channelsOf(hex).replaceAll(' ', ', ')}, ${opacity})`;
}

export function cssNameOf(color: string): string {
  return color.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
