import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '@/design/theme';
import type { ColorName } from '@/design/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
