import { View } from 'react-native';
import { cn } from '@/design/cn';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface RadioRowProps {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function RadioRow({ label, detail, selected, ...pressable }: RadioRowProps) {
  return (
    <Tap
      role="radio"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={selected}
      className={cn(
        'min-h-[52px] flex-row items-center gap-3 rounded-control border px-4 py-2.5',
        selected ? 'border-accent bg-accent/5' : 'border-line bg-transparent',
      )}
      {...pressable}
    >
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={selected ? 'accent' : 'muted'}
      />
    </Tap>
  );
}
