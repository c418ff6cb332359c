import * as announcements from '../services/announcement.service';
import { announcementView } from '../views/announcement.view';
import type { Handler } from './handler';

export const announce: Handler<'announce'> = async ({ ctx, viewer, body }) =>
  announcementView(await announcements.announce(ctx, viewer, body));

export const get: Handler<'getAnnouncement'> = async ({ ctx, params }) =>
  announcementView(await announcements.getAnnouncement(ctx, params.id));
