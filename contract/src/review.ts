import type { RouteTable } from './route';

export const REVISION_STATES = ['sent', 'approved', 'changes_requested'] as const;

export const reviewRoutes = {} satisfies RouteTable;
