import { View } from 'react-native';
import { cn } from '@/design/cn';

/** Paper's switch is an input element in a browser, which may not sit inside another control. */
export function SwitchTrack({ value }: { value: boolean }) {
  return (
    <View className={cn('w-[50px] rounded-full p-[3px]', value ? 'bg-accent' : 'bg-muted/60')}>
      <View
        className={cn(
          'size-6 rounded-full transition-transform motion-reduce:transition-none',
          value ? 'translate-x-5 bg-on-accent' : 'bg-white',
        )}
      />
    </View>
  );
}
