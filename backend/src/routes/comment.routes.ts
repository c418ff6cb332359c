import type { Endpoint } from './endpoint';

export const commentEndpoints: Endpoint[] = [];
