import { Text } from '@/components/ui';

export function Announcement({ text }: { text: string }) {
  return (
    <Text aria-live="polite" className="absolute size-px overflow-hidden opacity-0">
      {text}
    </Text>
  );
}
