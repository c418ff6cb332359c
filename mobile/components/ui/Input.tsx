import { useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { cn } from '@/design/cn';
import { useColors, useScheme } from '@/design/theme';
import { TextScaleLimit } from './Pinned';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare themed input, for a box drawn around it. It sets no line height, which iOS misplaces. */
export function Input({ className, ...input }: InputProps) {
  const { muted, accent } = useColors();
  return (
    <TextInput
      placeholderTextColor={muted}
      cursorColor={accent}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={useContext(TextScaleLimit)}
      className={cn(
        'min-w-0 flex-1 py-3 font-regular text-[16px] text-ink web:outline-none',
        className,
      )}
      {...input}
    />
  );
}
