import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  errorSchema,
  routes,
  statusOf,
  type Route,
  type RouteOutput,
} from '@founder-video/contract';
import { z } from 'zod';
import { endpoints } from './api';
import type { Endpoint } from './endpoint';

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

function requestBody({ body, fileField }: Route) {
  if (!fileField) return body && { content: asJson(body) };
  const schema = z.object({ [fileField]: z.string().meta({ format: 'binary' }) });
  return { content: { 'multipart/form-data': { schema } } };
}

function describe({ name, access }: Endpoint): RouteConfig {
  const route: Route = routes[name];
  return {
    operationId: name,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: access === 'anyone' ? 'Needs no sign-in.' : `Roles: ${access.roles.join(', ')}.`,
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    request: { params: route.params, query: route.query, body: requestBody(route) },
    responses: {
      [statusOf(route)]: { description: 'Done', content: route.response && asJson(route.response) },
      default: { description: 'Refused or failed', content: asJson(errorSchema) },
    },
  };
}

let document: RouteOutput<'openApi'> | undefined;

export const openApiDocument = (): RouteOutput<'openApi'> =>
  (document ??= {
    ...new OpenApiGeneratorV31(
      endpoints.map((endpoint) => ({ type: 'route', route: describe(endpoint) })),
    ).generateDocument({
      openapi: '3.1.0',
      info: { title: 'Startup Founder Video', version: '1' },
      servers: [{ url: '/api' }],
    }),
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  });
