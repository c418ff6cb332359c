import { useEffect } from 'react';
import { startOutbox } from '@/services/outbox';
import { startSocket } from '@/services/socket';
import { setUser, useSession, useUser } from '@/store/session';
import { useRouteQuery } from './useRouteQuery';

/** Runs the socket and the outbox for the signed-in account, and keeps its saved user current. */
export function useConnection(): void {
  const { id, status } = useUser();
  const token = useSession((session) => session.token);
  const isActive = status === 'active';
  const { data: me } = useRouteQuery('getMe');

  useEffect(() => {
    if (me) setUser(me);
  }, [me]);
  useEffect(() => (token && isActive ? startSocket(token) : undefined), [token, isActive]);
  useEffect(() => (token && isActive ? startOutbox(id) : undefined), [id, token, isActive]);
}
