import type { RouteTable } from './route';

export const announcementRoutes = {} satisfies RouteTable;
