import type { Endpoint } from './endpoint';

export const updateEndpoints: Endpoint[] = [];
