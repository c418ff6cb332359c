import { z } from 'zod';
import { idParams, idSchema, requiredText, timestampSchema } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

export const announcementTextSchema = z.object({
  title: requiredText('The title', LIMITS.tagline),
  text: requiredText('The text', LIMITS.update),
});

const announcementSchema = announcementTextSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementRoutes = {
  announce: {
    method: 'post',
    path: '/staff/announcements',
    summary: 'Send product news to everyone who has asked for it',
    body: announcementTextSchema.extend({ clientId: idSchema }),
    response: announcementSchema,
    status: 201,
  },
  getAnnouncement: {
    method: 'get',
    path: '/announcements/:id',
    summary: 'The product news that a notification points to',
    params: idParams,
    response: announcementSchema,
  },
} satisfies RouteTable;
