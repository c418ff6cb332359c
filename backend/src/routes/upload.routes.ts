import type { Endpoint } from './endpoint';

export const uploadEndpoints: Endpoint[] = [];
