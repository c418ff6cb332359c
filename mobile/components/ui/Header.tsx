import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/design/cn';
import { goBack } from '@/utils/navigation';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Pinned } from './Pinned';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** A pushed screen's compact header. Without it the title is a tab's large one. */
  back?: boolean;
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  subtitleIcon,
  back,
  onBack = goBack,
  leading,
  actions,
}: HeaderProps) {
  return (
    <Pinned>
      <View
        className={cn(
          'flex-row items-center gap-2',
          back ? 'min-h-14 py-1.5 pl-1 pr-2' : 'min-h-[68px] px-4 py-2',
          back && title && 'border-b border-line',
        )}
      >
        {back && (
          <IconButton icon="chevron-back" label="Back" variant="plain" onPress={() => onBack()} />
        )}
        {leading}
        <View className="flex-1">
          {title ? (
            <Text
              variant={back ? 'heading' : 'title'}
              aria-level={1}
              numberOfLines={back ? 2 : 1}
              adjustsFontSizeToFit={!back}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <View className="flex-row items-center gap-1">
              {subtitleIcon && <Icon name={subtitleIcon} size={12} tone="muted" />}
              <Text variant="detail" tone="muted" numberOfLines={2} className="shrink">
                {subtitle}
              </Text>
            </View>
          ) : null}
        </View>
        {actions}
      </View>
    </Pinned>
  );
}
