import type { Endpoint } from './endpoint';

export const reviewEndpoints: Endpoint[] = [];
