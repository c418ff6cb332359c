import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '@/design/cn';
import { textScaleLimits } from '@/design/tokens';
import { TextScaleLimit } from './Pinned';

const variants = {
  display: 'text-display font-extrabold tracking-[-1px]',
  title: 'text-title font-extrabold tracking-[-0.6px]',
  heading: 'text-heading font-extrabold tracking-[-0.3px]',
  body: 'text-body font-regular',
  small: 'text-small font-regular',
  detail: 'text-detail font-regular',
};

const tones = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  white: 'text-white',
  page: 'text-page',
};

const weights = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

export type Tone = keyof typeof tones;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  weight?: keyof typeof weights;
}

const headingLevels: Partial<Record<keyof typeof variants, number>> = {
  display: 1,
  title: 1,
  heading: 2,
};

export function Text({ variant = 'body', tone = 'ink', weight, className, ...text }: TextProps) {
  const level = text.role ? undefined : headingLevels[variant];
  const limit = useContext(TextScaleLimit);
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? Math.min(limit, textScaleLimits.title) : limit}
      // A browser would not let text shrink below its longest word, as a phone does.
      className={cn(
        'web:min-w-0',
        variants[variant],
        tones[tone],
        weight && weights[weight],
        className,
      )}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
    />
  );
}
