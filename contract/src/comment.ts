import type { RouteTable } from './route';

export const commentEvents = {};

export const commentRoutes = {} satisfies RouteTable;
