import type { RouteTable } from './route';

export const BLOCK_ORIGINS = ['conversation', 'comment', 'update'] as const;

export const blockRoutes = {} satisfies RouteTable;
