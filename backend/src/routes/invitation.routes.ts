import type { Endpoint } from './endpoint';

export const invitationEndpoints: Endpoint[] = [];
