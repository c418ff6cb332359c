import { View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import type { ProfileSection } from './profileSections';

export type AskAbout = (section: string, quote: string) => void;

export function Section({
  title,
  body,
  quote,
  footnote,
  onAsk,
}: ProfileSection & { onAsk?: AskAbout }) {
  return (
    <View className="px-4 pb-2 pt-2">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text variant="heading">{title}</Text>
        {onAsk && quote ? (
          <Tap
            aria-label={`Ask about this: ${title}`}
            onPress={() => onAsk(title, quote)}
            className="min-h-11 justify-center"
          >
            <Text variant="small" weight="semibold" tone="accent" className="text-[13px]">
              Ask about this
            </Text>
          </Tap>
        ) : null}
      </View>
      {body}
      {footnote}
    </View>
  );
}
