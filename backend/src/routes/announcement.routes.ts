import type { Endpoint } from './endpoint';

export const announcementEndpoints: Endpoint[] = [];
