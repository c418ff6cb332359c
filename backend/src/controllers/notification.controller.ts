import * as prefs from '../services/notification-prefs.service';
import { notificationPrefsView } from '../views/account.view';
import type { Handler } from './handler';

export const getPrefs: Handler<'getNotificationPrefs'> = async ({ ctx, viewer }) =>
  notificationPrefsView(await prefs.getPrefs(ctx, viewer.id));

export const updatePrefs: Handler<'updateNotificationPrefs'> = async ({ ctx, viewer, body }) =>
  notificationPrefsView(await prefs.updatePrefs(ctx, viewer.id, body));

export const registerToken: Handler<'registerPushToken'> = ({ ctx, viewer, body }) =>
  prefs.registerPushToken(ctx, viewer.id, body.token);
