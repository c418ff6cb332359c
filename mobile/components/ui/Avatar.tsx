import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** A full address. */
  uri?: string | null;
  /** Shown as initials when there is no picture. */
  name?: string | null;
  icon?: IconName;
  size?: number;
}

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');

export function Avatar({ uri, name, icon = 'person-outline', size = 44 }: AvatarProps) {
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-line bg-raised"
      style={square}
    >
      {uri ? (
        <Image source={{ uri }} recyclingKey={uri} accessibilityLabel="" style={square} />
      ) : name ? (
        <Text
          weight="bold"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} tone="muted" />
      )}
    </View>
  );
}
