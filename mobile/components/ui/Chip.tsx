import { View } from 'react-native';
import { cn } from '@/design/cn';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  /** Leave it out for a chip that acts as a button. */
  selected?: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function Chip({ label, selected, icon, onPress }: ChipProps) {
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-accent bg-accent/10' : 'border-line bg-card',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Tap>
  );
}

interface ChipsProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

/** At most one of several. Tapping the chosen one clears it. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value === value ? undefined : option.value)}
        />
      ))}
    </View>
  );
}
