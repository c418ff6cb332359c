import { z } from 'zod';
import { idSchema, requiredText } from './fields';
import type { RouteTable } from './route';

export const notificationPrefsSchema = z.object({
  newUpdate: z.boolean(),
  commentReply: z.boolean(),
  newMessage: z.boolean(),
  featured: z.boolean(),
  productNews: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type NotificationKind = keyof NotificationPrefs;

/**
 * A push holds no name or text. Its subject is an update (`newUpdate`, `commentReply`), a
 * conversation (`newMessage`), a startup (`featured`) or an announcement (`productNews`).
 */
export const pushSchema = z.object({ kind: notificationPrefsSchema.keyof(), subjectId: idSchema });
export type Push = z.infer<typeof pushSchema>;

export const notificationEvents = { push: pushSchema };

export const notificationRoutes = {
  getNotificationPrefs: {
    method: 'get',
    path: '/me/notifications',
    summary: 'Which notifications you receive',
    response: notificationPrefsSchema,
  },
  updateNotificationPrefs: {
    method: 'patch',
    path: '/me/notifications',
    summary: 'Turn notifications on or off',
    body: notificationPrefsSchema
      .partial()
      .refine((prefs) => Object.keys(prefs).length > 0, 'Name at least one notification.'),
    response: notificationPrefsSchema,
  },
  registerPushToken: {
    method: 'put',
    path: '/me/push-token',
    summary: "Register this phone's push token",
    body: z.object({ token: requiredText('A push token', 500) }),
  },
} satisfies RouteTable;
