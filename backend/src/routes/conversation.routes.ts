import type { Endpoint } from './endpoint';

export const conversationEndpoints: Endpoint[] = [];
