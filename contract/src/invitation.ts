import type { RouteTable } from './route';

export const invitationRoutes = {} satisfies RouteTable;
