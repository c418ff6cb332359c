import type { RouteTable } from './route';

export const CONVERSATION_KINDS = ['investor_founder', 'founder_team'] as const;

export const conversationEvents = {};

export const conversationRoutes = {} satisfies RouteTable;
