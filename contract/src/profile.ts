import type { RouteTable } from './route';

export const profileRoutes = {} satisfies RouteTable;
