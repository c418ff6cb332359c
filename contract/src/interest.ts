import type { RouteTable } from './route';

export const interestRoutes = {} satisfies RouteTable;
