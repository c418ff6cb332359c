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
      {heading.featured && <FeaturedMark className="-mb-2" />}
      <View>
        {/* A long name takes the whole line, and the action moves below it. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <Text variant="title" className="max-w-full">
            {heading.name}
          </Text>
          {action}
        </View>
        <Text tone="secondary" className="mt-1.5">
          {heading.tagline}
        </Text>
        <Text variant="detail" tone="muted" className="mt-1">
          {startupFacts(heading)}
        </Text>
      </View>
      <Notice className="gap-2 pr-1">{WORDING.disclaimer}</Notice>
      {children}
    </View>
  );
}
