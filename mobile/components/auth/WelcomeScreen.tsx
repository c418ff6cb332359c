import { WORDING } from '@founder-video/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Pinned, Screen, Tap, Text } from '@/components/ui';
import { absoluteUrl } from '@/services/serverAddress';
import { WelcomeArt } from './WelcomeArt';

export function WelcomeScreen() {
  return (
    <Screen scroll>
      <Pinned>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" role="none">
            Founder
            <Text variant="heading" role="none" tone="accent">
              Video
            </Text>
          </Text>
          <Tap
            role="link"
            onPress={() => void openURL(absoluteUrl('/apply'))}
            className="min-h-11 justify-center"
          >
            <Text variant="small" weight="semibold" tone="secondary">
              Apply as a startup
            </Text>
          </Tap>
        </View>
      </Pinned>
      <WelcomeArt />
      <View className="w-full max-w-md gap-3 self-center">
        <Text variant="display" maxFontSizeMultiplier={1.3} className="text-center">
          Meet founders, one minute at a time
        </Text>
        <Text tone="secondary" className="text-center">
          Swipe through pitches and ask anything. Your name stays yours until you share it.
        </Text>
        <Button label="Create account" className="mt-3" onPress={() => router.push('/sign-up')} />
        <Button label="Sign in" variant="secondary" onPress={() => router.push('/sign-in')} />
        <Text variant="detail" tone="muted" className="text-center">
          {WORDING.disclaimer}
        </Text>
      </View>
    </Screen>
  );
}
