import { WORDING, type ProfileContent } from '@founder-video/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { FeaturedMark } from '@/components/discover/FeaturedMark';
import { Notice, Text } from '@/components/ui';
import { startupFacts } from '@/utils/startupFacts';

export type ProfileHeading = Pick<
  ProfileContent,
  'name' | 'tagline' | 'sector' | 'stage' | 'country' | 'captions'
> & { featured?: boolean };

interface ProfileIntroProps {
  heading: ProfileHeading;
  /** Beside the name. */
  action?: ReactNode;
}

export function ProfileIntro({ heading, action, children }: PropsWithChildren<ProfileIntroProps>) {
  return (
    <View className="gap-3 px-4 pb-2 pt-4">
      {heading.featured && <FeaturedMark />}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="min-w-[48%] flex-1">
          <Text variant="title">{heading.name}</Text>
          <Text variant="detail" tone="muted">
            {startupFacts(heading)}
          </Text>
        </View>
        {action}
      </View>
      <Text tone="secondary">{heading.tagline}</Text>
      <Notice className="gap-2 pr-1">{WORDING.disclaimer}</Notice>
      {children}
    </View>
  );
}
