import type { z } from 'zod';
import { accountRoutes } from './account';
import { announcementRoutes } from './announcement';
import { applicationRoutes } from './application';
import { authRoutes } from './auth';
import { blockRoutes } from './block';
import { commentRoutes } from './comment';
import { conversationRoutes } from './conversation';
import { discoverRoutes } from './discover';
import { interestRoutes } from './interest';
import { invitationRoutes } from './invitation';
import { mediaRoutes } from './media';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notification';
import { profileRoutes } from './profile';
import { reportRoutes } from './report';
import { reviewRoutes } from './review';
import { systemRoutes } from './system';
import { updateRoutes } from './update';

export const routes = {
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...notificationRoutes,
  ...discoverRoutes,
  ...profileRoutes,
  ...interestRoutes,
  ...conversationRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...updateRoutes,
  ...commentRoutes,
  ...mediaRoutes,
  ...applicationRoutes,
  ...invitationRoutes,
  ...reviewRoutes,
  ...moderationRoutes,
  ...announcementRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type InputPart<N extends RouteName> = keyof Routes[N] & ('params' | 'query' | 'body');
type Written<N extends RouteName> = { [Part in InputPart<N>]: z.input<Routes[N][Part]> };

/** What a caller writes. */
export type RouteInput<N extends RouteName> = Omit<Written<N>, 'query'> &
  Partial<Pick<Written<N>, InputPart<N> & 'query'>>;

/** What the server reads, after validation. */
export type RouteRequest<N extends RouteName> = {
  [Part in InputPart<N>]: z.output<Routes[N][Part]>;
};

export type RouteOutput<N extends RouteName> = Routes[N] extends { response: infer Response }
  ? z.output<Response>
  : void;
