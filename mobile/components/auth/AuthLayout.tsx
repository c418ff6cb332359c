import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Header, Screen, Text } from '@/components/ui';

interface AuthLayoutProps {
  title: string;
  description: string;
  /** False on a step that cannot be undone by going back. */
  back?: boolean;
  onBack?: () => void;
}

export function AuthLayout({
  title,
  description,
  back = true,
  onBack,
  children,
}: PropsWithChildren<AuthLayoutProps>) {
  return (
    <Screen scroll header={<Header back={back} onBack={onBack} />}>
      <View className="w-full max-w-md gap-4 self-center">
        <View className="gap-2 pb-2">
          <Text variant="title">{title}</Text>
          <Text tone="secondary">{description}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
