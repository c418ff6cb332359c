import type { RouteInput, RouteName } from '@founder-video/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';
import { isTemporary, messageOf } from '@/services/apiError';
import { refreshRoute } from '@/services/routeCache';
import { toast } from '@/store/overlay';

const AFFECTED_ROUTES = [
  'listReviews',
  'getReview',
  'getOwnStartup',
  'getStartup',
  'listReports',
  'listSuspensions',
] as const;

const refreshAffected = () => Promise.all(AFFECTED_ROUTES.map((name) => refreshRoute(name)));

export interface Decision<N extends RouteName> {
  /** Shows a failure as a toast. */
  take: (input: RouteInput<N>) => void;
  /** Throws a failure, for a form to show. */
  send: (input: RouteInput<N>) => Promise<unknown>;
  isPending: boolean;
}

/** A step of review or moderation. It is pending until the screen shows its outcome. */
export function useDecision<N extends RouteName>(name: N, doneMessage: string): Decision<N> {
  const { mutateAsync: send, isPending } = useMutation({
    mutationFn: (input: RouteInput<N>) => api(name, input),
    onSuccess: () => refreshAffected().then(() => toast(doneMessage)),
    // A refusal mostly means that someone else acted first.
    onError: (error) => (isTemporary(error) ? undefined : refreshAffected()),
  });
  const take = (input: RouteInput<N>) => void send(input).catch((error) => toast(messageOf(error)));
  return { take, send, isPending };
}
