import { ActivityIndicator } from 'react-native';
import { useColors } from '@/design/theme';
import type { ColorName } from '@/design/tokens';

interface SpinnerProps {
  label?: string;
  tone?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label = 'Loading', tone = 'accent', size }: SpinnerProps) {
  return (
    <ActivityIndicator
      role="progressbar"
      aria-label={label}
      size={size}
      color={useColors()[tone]}
    />
  );
}
