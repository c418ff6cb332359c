import type { Endpoint } from './endpoint';

export const blockEndpoints: Endpoint[] = [];
