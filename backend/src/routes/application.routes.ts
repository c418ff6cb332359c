import type { Endpoint } from './endpoint';

export const applicationEndpoints: Endpoint[] = [];
