import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { SwitchTrack } from './SwitchTrack';
import { Tap } from './Tap';
import { Text } from './Text';

interface RowLabelProps {
  icon?: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
}

const rowLayout = 'min-h-14 flex-row items-center gap-3 py-2';

function RowLabel({ icon, label, detail, danger, value }: RowLabelProps & { value?: string }) {
  const tone = danger ? 'danger' : 'ink';
  return (
    <>
      {icon && (
        <View className="size-10 items-center justify-center rounded-xl bg-soft">
          <Icon name={icon} tone={tone} />
        </View>
      )}
      {/* The value moves below the label where the two do not fit side by side. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text weight="semibold" tone={tone}>
            {label}
          </Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="small" tone="muted" numberOfLines={1} className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowLabelProps {
  value?: string;
  /** Replaces the chevron; `null` leaves it out. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({ trailing, onPress, disabled, ...label }: RowProps) {
  const chevron = onPress && <Icon name="chevron-forward" size={18} tone="muted" />;
  const contents = (
    <>
      <RowLabel {...label} />
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} disabled={disabled} className={rowLayout}>
      {contents}
    </Tap>
  ) : (
    <View className={rowLayout}>{contents}</View>
  );
}

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...label
}: RowLabelProps & SwitchProps) {
  return (
    <Tap
      role="switch"
      aria-label={label.label}
      accessibilityHint={label.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={rowLayout}
    >
      <RowLabel {...label} />
      <SwitchTrack value={value} />
    </Tap>
  );
}
