import type { ProfileContent } from '@founder-video/contract';
import { View } from 'react-native';
import { Card, LinkedText, Text } from '@/components/ui';
import { cn } from '@/design/cn';

/** Every answer is open, so that whoever approves a profile has all of it before them. */
export function FaqList({ faqs }: Pick<ProfileContent, 'faqs'>) {
  return (
    <Card className="mt-1 py-0">
      {faqs.map(({ question, answer }, index) => (
        <View key={index} className={cn('gap-1.5 py-4', index > 0 && 'border-t border-line')}>
          <Text role="heading" aria-level={3} weight="semibold">
            {question}
          </Text>
          <LinkedText variant="small" tone="secondary" className="leading-[22px]">
            {answer}
          </LinkedText>
        </View>
      ))}
    </Card>
  );
}
