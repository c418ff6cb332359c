import type { NotificationKind, NotificationPrefs } from '@founder-video/contract';
import { useMutationState, type UseQueryResult } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { messageOf } from '@/services/apiError';
import { notifications } from '@/services/notifications';
import { patchRoute } from '@/services/routeCache';
import { useIsLocked, useLock } from '@/store/lock';
import { useOpenThread } from '@/store/openThread';
import { toast } from '@/store/overlay';
import { subjectPathOf } from '@/utils/pushes';
import { useIsForeground } from './useIsForeground';
import { useRouteMutation, useRouteQuery } from './useRouteQuery';
import { useServerEvent } from './useServerEvent';

/** Shows the server's pushes, and opens the subject of one that is tapped. */
export function usePushes(): void {
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isLocked = useIsLocked();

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

export function useNotificationPermission(): { isAllowed: boolean; turnOn: () => void } {
  const [isAllowed, setIsAllowed] = useState(true);
  const isForeground = useIsForeground();

  // The answer can change while the person is in system settings.
  useEffect(() => {
    if (isForeground) void notifications.areAllowed().then(setIsAllowed);
  }, [isForeground]);

  return {
    isAllowed,
    turnOn: () => void notifications.turnOn().then(notifications.areAllowed).then(setIsAllowed),
  };
}

interface Preferences {
  query: UseQueryResult<NotificationPrefs>;
  /** Changes on their way to the server, to draw over its answer. A failed one drops out. */
  pending: Partial<NotificationPrefs>;
  set: (kind: NotificationKind, isOn: boolean) => void;
}

export function useNotificationPrefs(): Preferences {
  const mutationKey = ['updateNotificationPrefs'];
  const query = useRouteQuery('getNotificationPrefs', undefined, { saved: true });
  const { mutate } = useRouteMutation('updateNotificationPrefs', {
    mutationKey,
    // One at a time, so that the last tap is also the last to arrive.
    scope: { id: 'notification-prefs' },
    onSuccess: (prefs) => patchRoute('getNotificationPrefs', {}, () => prefs),
    onError: (error) => toast(messageOf(error)),
  });
  const changes = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as { body: Partial<NotificationPrefs> }).body,
  });

  return {
    query,
    pending: Object.assign({}, ...changes),
    set: (kind, isOn) => mutate({ body: { [kind]: isOn } }),
  };
}
