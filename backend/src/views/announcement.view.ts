import type { Announcement } from '@founder-video/contract';
import type { AnnouncementRow } from '../db/schema';

export const announcementView = (row: AnnouncementRow): Announcement => ({
  id: row.id,
  title: row.title,
  text: row.text,
  createdAt: row.createdAt.toISOString(),
});
