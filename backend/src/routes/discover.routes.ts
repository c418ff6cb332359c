import type { Endpoint } from './endpoint';

export const discoverEndpoints: Endpoint[] = [];
