import { selectionAsync } from 'expo-haptics';

/** A light tap under the finger. A phone without the motor loses nothing. */
export function tick(): void {
  selectionAsync().catch(() => {});
}
