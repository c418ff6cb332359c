import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { notifications } from '@/services/notifications';
import { registerPushToken } from '@/services/pushToken';
import { onConnected } from '@/services/socket';
import { useIsLocked, useLock } from '@/store/lock';
import { useOpenThread } from '@/store/openThread';
import { subjectPathOf } from '@/utils/pushes';
import { useIsForeground } from './useIsForeground';
import { useServerEvent } from './useServerEvent';

/** Shows the server's pushes, and opens the subject of one that is tapped. */
export function usePushes(): void {
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isLocked = useIsLocked();

  // On every connection, since the server drops the token when any of the account's sign-ins ends.
  useEffect(() => onConnected(() => void registerPushToken().catch(() => {})), []);

  useServerEvent('push', (push) => {
    const isInOpenThread = useOpenThread.getState().thread?.id === push.subjectId;
    const isOnScreen = isInOpenThread || (isForeground && pathname === subjectPathOf(push));
    if (!isOnScreen) void notifications.show(push);
  });

  // A tap waits for the passcode: the system keeps the last one until it is read.
  useEffect(() => {
    if (!isLocked) return notifications.onTap((push) => router.navigate(subjectPathOf(push)));
  }, [isLocked]);

  // Permission is asked for once a sign-in, as the last step of setting up.
  useEffect(
    () =>
      useLock.subscribe((now, before) => {
        if (before.stage === 'setup' && now.stage === 'open') void notifications.ask();
      }),
    [],
  );
}
