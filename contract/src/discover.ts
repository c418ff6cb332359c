import type { RouteTable } from './route';

export const discoverRoutes = {} satisfies RouteTable;
