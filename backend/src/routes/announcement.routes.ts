import * as announcements from '../controllers/announcement.controller';
import { members, staff } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const announcementEndpoints: Endpoint[] = [
  endpoint('announce', staff, announcements.announce),
  endpoint('getAnnouncement', members, announcements.get),
];
