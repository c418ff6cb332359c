import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Header, IconDisc, Screen, Text, type IconName } from '@/components/ui';

interface PromptScreenProps {
  icon: IconName;
  title: string;
  message: string;
  back?: boolean;
}

/** A page that says or asks one thing, with its buttons within reach of a thumb. */
export function PromptScreen({
  icon,
  title,
  message,
  back,
  children,
}: PropsWithChildren<PromptScreenProps>) {
  return (
    <Screen scroll header={back && <Header back />}>
      <View className="w-full max-w-md grow gap-2 self-center">
        <View className="grow items-center justify-center gap-2 py-6">
          <IconDisc icon={icon} />
          <Text variant="title" className="mt-2 text-center">
            {title}
          </Text>
          <Text tone="secondary" className="max-w-80 text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
