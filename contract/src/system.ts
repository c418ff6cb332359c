import { z } from 'zod';
import type { RouteTable } from './route';

const okSchema = z.object({ status: z.literal('ok') });

export const systemRoutes = {
  health: { method: 'get', path: '/health', summary: 'The process is up', response: okSchema },
  ready: {
    method: 'get',
    path: '/ready',
    summary: 'The process can reach its database',
    response: okSchema,
  },
  about: {
    method: 'get',
    path: '/about',
    summary: 'Who runs this server, and where its data is',
    response: z.object({
      operatorContact: z.string(),
      storageCountry: z.string().nullable(),
      demo: z.boolean(),
    }),
  },
  openApi: {
    method: 'get',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI document',
    response: z.looseObject({ openapi: z.string() }),
  },
} satisfies RouteTable;
