import type { RouteName, RouteOutput, RouteRequest } from '@founder-video/contract';
import type { Context } from '../context';
import type { Viewer } from '../services/session.service';

type Input<Name extends RouteName> = RouteRequest<Name> & {
  ctx: Context;
  /** Set on a multipart route. */
  file?: Express.Multer.File;
};

/** Takes a request that the contract has validated, and answers what the contract promises. */
export type Handler<Name extends RouteName> = (
  input: Input<Name> & { viewer: Viewer },
) => Promise<RouteOutput<Name>>;

export type PublicHandler<Name extends RouteName> = (
  input: Input<Name>,
) => Promise<RouteOutput<Name>>;
