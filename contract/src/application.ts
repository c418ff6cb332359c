import type { RouteTable } from './route';

export const applicationRoutes = {} satisfies RouteTable;
