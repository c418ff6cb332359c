import { Image } from 'expo-image';
import { clearVideoCacheAsync } from 'expo-video';
import { Platform } from 'react-native';
import { onSessionEnd } from '@/store/session';

let players = 0;
let isWipeDue = false;

/** A phone refuses to empty its video cache while any player exists. A browser's is not ours. */
function wipeOnceFree(): void {
  if (!isWipeDue || players > 0 || Platform.OS === 'web') return;
  void Image.clearDiskCache();
  clearVideoCacheAsync().then(
    () => (isWipeDue = false),
    // It is tried again when the next player goes.
    () => {},
  );
}

/** Call the answer once the player is released. */
export function holdVideoCache(): () => void {
  players++;
  return () => {
    players--;
    wipeOnceFree();
  };
}

// Cached posters and videos tell what someone watched and followed.
onSessionEnd(() => {
  isWipeDue = true;
  wipeOnceFree();
});
