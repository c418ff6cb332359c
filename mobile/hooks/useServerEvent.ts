import type { ServerEvent, ServerEventName } from '@founder-video/contract';
import { useEffect, useEffectEvent } from 'react';
import { onServerEvent } from '@/services/socket';

export function useServerEvent<N extends ServerEventName>(
  name: N,
  listener: (payload: ServerEvent<N>) => void,
): void {
  const handle = useEffectEvent(listener);
  useEffect(() => onServerEvent(name, (payload) => handle(payload)), [name]);
}
