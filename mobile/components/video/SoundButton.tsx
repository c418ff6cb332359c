import { IconButton } from '@/components/ui';

export function SoundButton({ muted, onPress }: { muted: boolean; onPress: () => void }) {
  return (
    <IconButton
      variant="overlay"
      icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
      label={muted ? 'Turn sound on' : 'Turn sound off'}
      onPress={onPress}
    />
  );
}
