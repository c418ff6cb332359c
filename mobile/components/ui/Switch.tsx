import { SwitchTrack } from './SwitchTrack';
import { Tap } from './Tap';

export interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className="min-h-11 justify-center"
    >
      <SwitchTrack value={value} />
    </Tap>
  );
}
