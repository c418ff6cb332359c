import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { IconButton, Text, type IconName } from '@/components/ui';
import { textScaleLimits } from '@/design/tokens';
import type { Action } from '@/store/overlay';
import { goBack } from '@/utils/navigation';

export const TOP_BAR_HEIGHT = 60;

export type TopBarAction = Action & { icon: IconName };

interface ProfileTopBarProps {
  title: string;
  actions: TopBarAction[];
  topInset: number;
  /** Floats over the pitch, and turns into a plain header once that has scrolled away. */
  isOverVideo: boolean;
}

export function ProfileTopBar({ title, actions, topInset, isOverVideo }: ProfileTopBarProps) {
  const variant = isOverVideo ? 'overlay' : 'plain';
  const isFocused = useIsFocused();
  return (
    <View pointerEvents="box-none" className={isOverVideo ? 'bg-transparent' : 'bg-page'}>
      {isOverVideo && isFocused && <StatusBar style="light" />}
      <View
        className={isOverVideo ? 'bg-black/40' : 'bg-transparent'}
        style={{ height: topInset }}
      />
      <View
        pointerEvents="box-none"
        className="flex-row items-center gap-2 px-3"
        style={{ height: TOP_BAR_HEIGHT }}
      >
        <IconButton icon="chevron-back" label="Back" variant={variant} onPress={goBack} />
        <View pointerEvents="none" className="flex-1">
          {!isOverVideo && (
            <Text
              aria-hidden
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={textScaleLimits.pinned}
            >
              {title}
            </Text>
          )}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} variant={variant} {...action} />
        ))}
      </View>
    </View>
  );
}
