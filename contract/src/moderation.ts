import type { RouteTable } from './route';

export const moderationRoutes = {} satisfies RouteTable;
