import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { IconButton, Tap, Text } from '@/components/ui';

interface KeypadProps {
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Fills the corner beside 0. */
  corner?: ReactNode;
}

function useBrowserKeys({ disabled, onDigit, onDelete }: KeypadProps) {
  const onKey = useEffectEvent(({ key, repeat, ctrlKey, metaKey }: KeyboardEvent) => {
    if (disabled || repeat || ctrlKey || metaKey) return;
    if (/^\d$/.test(key)) onDigit(key);
    if (key === 'Backspace') onDelete();
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}

/** Our own keys, so that no third-party keyboard sees the passcode. */
export function Keypad(props: KeypadProps) {
  const { disabled, onDigit, onDelete, corner } = props;
  const size = useWindowDimensions().height < 700 ? 58 : 76;
  const square = { width: size, height: size };
  useBrowserKeys(props);

  const key = (digit: string) => (
    <Tap
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      className="items-center justify-center rounded-full border border-line bg-raised active:bg-line"
      style={square}
    >
      <Text weight="semibold" maxFontSizeMultiplier={1.3} className="text-[28px] leading-9">
        {digit}
      </Text>
    </Tap>
  );

  return (
    <View className="self-center" style={{ gap: size / 6 }}>
      {['123', '456', '789'].map((row) => (
        <View key={row} className="flex-row gap-6">
          {[...row].map(key)}
        </View>
      ))}
      <View className="flex-row gap-6">
        <View className="items-center justify-center" style={square}>
          {corner}
        </View>
        {key('0')}
        <View className="items-center justify-center" style={square}>
          <IconButton
            icon="backspace-outline"
            label="Delete digit"
            variant="plain"
            size={56}
            disabled={disabled}
            onPress={onDelete}
          />
        </View>
      </View>
    </View>
  );
}
