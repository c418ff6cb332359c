import { useWindowDimensions } from 'react-native';
import { CountBadge, countLabel, Icon, Tap, Text } from '@/components/ui';
import { textScaleLimits } from '@/design/tokens';
import { prefetchDiscover } from '@/hooks/discover';
import type { TabName } from '@/utils/roleRoutes';

const TABS = {
  discover: { label: 'Discover', icon: 'play-circle' },
  feed: { label: 'Feed', icon: 'newspaper' },
  messages: { label: 'Messages', icon: 'chatbubble-ellipses' },
  interests: { label: 'My interests', icon: 'bookmark' },
  settings: { label: 'Settings', icon: 'settings' },
  updates: { label: 'Updates', icon: 'newspaper' },
  followers: { label: 'Followers', icon: 'people' },
  review: { label: 'Review', icon: 'clipboard' },
  reports: { label: 'Reports', icon: 'flag' },
  inbox: { label: 'Inbox', icon: 'file-tray-full' },
} as const satisfies Record<TabName, { label: string; icon: string }>;

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  badge?: number;
  onPress: () => void;
}

export function TabButton({ name, selected, badge = 0, onPress }: TabButtonProps) {
  const { label, icon } = TABS[name];
  const isNarrow = useWindowDimensions().width < 360;
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? `${label}, ${countLabel(badge)} new` : label}
      onPressIn={name === 'discover' ? prefetchDiscover : undefined}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1"
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Text
        variant="detail"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isNarrow ? 'text-[10px] leading-4' : 'text-[11px] leading-4'}
        maxFontSizeMultiplier={isNarrow ? 1 : textScaleLimits.tabBar}
      >
        {label}
      </Text>
      <CountBadge count={badge} className="absolute left-1/2 top-1 ml-1" />
    </Tap>
  );
}
