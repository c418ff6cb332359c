import type { NotificationKind, NotificationPrefs } from '@founder-video/contract';
import { useMutationState, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { messageOf } from '@/services/apiError';
import { notifications } from '@/services/notifications';
import { patchRoute } from '@/services/routeCache';
import { toast } from '@/store/overlay';
import { useIsForeground } from './useIsForeground';
import { useRouteMutation, useRouteQuery } from './useRouteQuery';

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
