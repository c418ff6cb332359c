import { pushSchema, type Push } from '@founder-video/contract';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { onSessionEnd } from '@/store/session';
import { subjectPathOf, wordingOf } from '@/utils/pushes';

const CHANNEL = 'activity';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// The next account must not inherit notifications that lead to this one's conversations.
onSessionEnd(() => void Notifications.dismissAllNotificationsAsync());

/** Android needs the channel before it asks or shows anything. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Updates and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications = {
  async areAllowed(): Promise<boolean> {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  /** Shows the system's question, unless it has been answered for good. */
  async ask(): Promise<void> {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  async turnOn(): Promise<void> {
    const { canAskAgain } = await Notifications.getPermissionsAsync();
    await (canAskAgain ? notifications.ask() : openSettings());
  },

  async show(push: Push): Promise<void> {
    if (!(await notifications.areAllowed())) return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      // A burst of messages in one conversation replaces one notification.
      identifier: subjectPathOf(push),
      content: { ...wordingOf(push), data: push },
      trigger: { channelId: CHANNEL },
    });
  },

  /** Reports taps, starting with the one that launched the app. */
  onTap(listener: (push: Push) => void): () => void {
    function report(response: Notifications.NotificationResponse | null) {
      const push = pushSchema.safeParse(response?.notification.request.content.data).data;
      if (!push) return;
      Notifications.clearLastNotificationResponse();
      listener(push);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
