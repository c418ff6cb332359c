import { routes, statusOf, type Route, type RouteName } from '@founder-video/contract';
import { json, type RequestHandler, type Router } from 'express';
import type { RateLimitName } from '../config/rate-limits';
import type { Context } from '../context';
import type { Handler, PublicHandler } from '../controllers/handler';
import { guard, type Access } from '../middleware/access.middleware';
import { sendJson } from './send-json';

interface Options {
  /** Writes count against `change` unless another limit is named. */
  limit?: RateLimitName;
  /** Reads a body that is not JSON. */
  readBody?: (ctx: Context) => RequestHandler;
}

export interface Endpoint extends Options {
  name: RouteName;
  access: Access;
  handler: (input: never) => Promise<unknown>;
}

/** One row of a route table: the contract's route, who may call it, and its controller. */
export const endpoint = <Name extends RouteName, Who extends Access>(
  name: Name,
  access: Who,
  handler: NoInfer<Who extends 'anyone' ? PublicHandler<Name> : Handler<Name>>,
  options: Options = {},
): Endpoint => ({ name, access, handler, ...options });

// Room for a whole profile in any script.
const readJson = json({ limit: '1mb' });

export function mount(router: Router, ctx: Context, endpoint: Endpoint): void {
  const route: Route = routes[endpoint.name];
  const limit = endpoint.limit ?? (route.method === 'get' ? undefined : 'change');
  const readBody = endpoint.readBody?.(ctx) ?? (route.body ? readJson : []);

  router[route.method](route.path, guard(ctx, endpoint.access, limit), readBody, (async (
    req,
    res,
  ) => {
    const input = {
      ctx,
      viewer: res.locals.viewer,
      params: route.params?.parse(req.params),
      query: route.query?.parse(req.query),
      body: route.body?.parse(req.body),
      file: req.file,
    };
    const answer = await endpoint.handler(input as never);
    res.status(statusOf(route)).set('Cache-Control', 'no-store');
    if (route.response) sendJson(res, answer);
    else res.end();
  }) as RequestHandler);
}
