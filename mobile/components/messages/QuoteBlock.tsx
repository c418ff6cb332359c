import type { Quote } from '@founder-video/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { cn } from '@/design/cn';

interface QuoteBlockProps {
  quote: Quote;
  onAccent?: boolean;
  lines?: number;
  className?: string;
}

export function QuoteBlock({ quote, onAccent, lines, className }: QuoteBlockProps) {
  return (
    <View
      className={cn(
        'border-l-2 pl-2.5',
        onAccent ? 'border-on-accent' : 'border-accent',
        className,
      )}
    >
      <Text
        variant="detail"
        weight="bold"
        tone={onAccent ? 'onAccent' : 'ink'}
        numberOfLines={lines}
      >
        {quote.section}
      </Text>
      <Text
        variant="detail"
        tone={onAccent ? 'onAccent' : 'secondary'}
        numberOfLines={lines}
        className="text-[13px] leading-[18px]"
      >
        {quote.text}
      </Text>
    </View>
  );
}
