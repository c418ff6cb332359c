import type { Endpoint } from './endpoint';

export const profileEndpoints: Endpoint[] = [];
