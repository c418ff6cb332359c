import { View } from 'react-native';
import { cn } from '@/design/cn';
import { Text, type TextProps } from './Text';

interface BylineProps extends Pick<TextProps, 'tone' | 'className'> {
  author?: string | null;
  when: string;
}

/** `Author · when`. A long name is shortened, and the time moves below it. */
export function Byline({ author, when, tone = 'muted', className }: BylineProps) {
  return (
    <View className={cn('shrink flex-row flex-wrap gap-x-1', className)}>
      {author ? (
        <Text variant="detail" tone={tone} numberOfLines={1} className="max-w-full">
          {`${author} ·`}
        </Text>
      ) : null}
      <Text variant="detail" tone={tone} className="max-w-full">
        {when}
      </Text>
    </View>
  );
}
