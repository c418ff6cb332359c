import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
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
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-line bg-raised"
      style={{ width: size, height: size }}
    >
      {name && !uri ? (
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
      {/* Over the icon, which shows until the picture has loaded. */}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
