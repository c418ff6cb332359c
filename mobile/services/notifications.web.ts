import type { Push } from '@founder-video/contract';
import { toast } from '@/store/overlay';
import { wordingOf } from '@/utils/pushes';
import type { notifications as phoneNotifications } from './notifications';

let reportTap: ((push: Push) => void) | undefined;

/** expo-notifications shows nothing in a browser, so a push is a toast, which needs no permission. */
export const notifications: typeof phoneNotifications = {
  areAllowed: async () => true,
  ask: async () => {},
  turnOn: async () => {},
  show: async (push) =>
    toast(wordingOf(push).body, { label: 'View', onPress: () => reportTap?.(push) }),
  onTap(listener) {
    reportTap = listener;
    return () => (reportTap = undefined);
  },
};
