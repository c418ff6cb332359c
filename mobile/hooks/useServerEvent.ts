import type { ServerEvent, ServerEventName, ServerEvents } from '@founder-video/contract';
import { useEffect, useEffectEvent } from 'react';
import { onServerEvent } from '@/services/socket';

export function useServerEvent<N extends ServerEventName>(
  name: N,
  listener: (payload: ServerEvent<N>) => void,
): void {
  const handle = useEffectEvent(listener);
  useEffect(
    () => onServerEvent(name, ((payload: ServerEvent<N>) => handle(payload)) as ServerEvents[N]),
    [name],
  );
}
