import type { Pitch, ProfileContent } from '@founder-video/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileBody } from './ProfileBody';
import { ProfileIntro } from './ProfileIntro';
import { sectionsOf } from './profileSections';

interface ProfilePreviewProps {
  content: ProfileContent;
  pitch: Pitch;
  above?: ReactNode;
}

/** A draft as investors will see it, without their actions. */
export function ProfilePreview({ content, pitch, above }: ProfilePreviewProps) {
  return (
    <View className="flex-1">
      {above}
      <ProfileBody
        heading={content}
        pitch={pitch}
        intro={<ProfileIntro heading={content} />}
        sections={sectionsOf(content, new Date())}
      />
    </View>
  );
}
