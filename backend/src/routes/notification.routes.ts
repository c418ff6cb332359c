import * as notifications from '../controllers/notification.controller';
import { members } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const notificationEndpoints: Endpoint[] = [
  endpoint('getNotificationPrefs', members, notifications.getPrefs),
  endpoint('updateNotificationPrefs', members, notifications.updatePrefs),
  endpoint('registerPushToken', members, notifications.registerToken),
];
