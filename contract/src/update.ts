import type { RouteTable } from './route';

export const updateEvents = {};

export const updateRoutes = {} satisfies RouteTable;
