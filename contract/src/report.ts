import type { RouteTable } from './route';

export const REPORT_TARGETS = ['user', 'comment', 'update', 'startup', 'message'] as const;
export const REPORT_REASONS = ['spam', 'abuse', 'misleading', 'other'] as const;
export const REPORT_STATES = ['open', 'dismissed', 'actioned'] as const;

export const reportRoutes = {} satisfies RouteTable;
