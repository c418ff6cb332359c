import type { Role } from '@founder-video/contract';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useScheme } from '@/design/theme';
import { ThemeScope } from '@/design/ThemeScope';
import { sizes } from '@/design/tokens';
import { useTabBadges } from '@/hooks/useTabBadges';
import { TABS_BY_ROLE, type TabName } from '@/utils/roleRoutes';
import { TabButton } from './TabButton';

export function TabBar({ role, state, navigation, insets }: BottomTabBarProps & { role: Role }) {
  const badges = useTabBadges();
  const scheme = useScheme();
  const current = state.routes[state.index]?.name;

  function open(name: TabName) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // Lists hear this event, and return to the top when their own tab is pressed again.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current && !event.defaultPrevented) navigation.navigate(name);
  }

  const hasCompose = role === 'founder';
  return (
    <ThemeScope
      scheme={current === 'discover' ? 'dark' : scheme}
      className="items-center border-t border-line bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-column" style={{ height: sizes.tabBar }}>
        <View role="tablist" aria-label="Main" className="flex-1 flex-row">
          {TABS_BY_ROLE[role].flatMap((name, index) => [
            hasCompose && index === 2 && <View key="gap" className="flex-1" />,
            <TabButton
              key={name}
              name={name}
              selected={name === current}
              badge={badges[name]}
              onPress={() => open(name)}
            />,
          ])}
        </View>
        {hasCompose && (
          <View className="absolute -top-4 self-center rounded-full bg-page p-1">
            <IconButton
              icon="add"
              label="New update"
              variant="accent"
              size={56}
              onPress={() => router.push('/compose')}
            />
          </View>
        )}
      </View>
    </ThemeScope>
  );
}
