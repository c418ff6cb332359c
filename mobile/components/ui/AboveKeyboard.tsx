import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/**
 * Pads on Android too, where an edge-to-edge window no longer shrinks for the keyboard.
 * `bottomInset` is padding that the contents already have, and that the keyboard may cover.
 */
export function AboveKeyboard({
  bottomInset,
  children,
}: PropsWithChildren<{ bottomInset: number }>) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
