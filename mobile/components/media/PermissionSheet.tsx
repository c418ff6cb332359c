import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import type { PickSource } from '@/services/mediaPicker';

const WORDS = {
  camera: {
    title: 'Camera access is off',
    description: 'To take a photo or record a video, allow camera access in system settings.',
  },
  library: {
    title: 'Photo access is off',
    description: 'To add from your library, allow access to photos in system settings.',
  },
};

interface PermissionSheetProps {
  denied: PickSource | undefined;
  onClose: () => void;
}

/** A browser's file dialog needs no permission, so only phones show this. */
export function PermissionSheet({ denied, onClose }: PermissionSheetProps) {
  // The words stay while the sheet slides away.
  const [source, setSource] = useState<PickSource>('library');
  if (denied && denied !== source) setSource(denied);

  return (
    <Sheet visible={denied !== undefined} onClose={onClose} {...WORDS[source]}>
      <Button
        label="Open settings"
        onPress={() => {
          onClose();
          void openSettings();
        }}
      />
      <Button label="Not now" variant="ghost" onPress={onClose} />
    </Sheet>
  );
}
