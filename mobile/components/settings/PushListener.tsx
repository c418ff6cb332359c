import { usePushes } from '@/hooks/usePushes';

/** A component of its own, so that a change of route redraws nothing else. */
export function PushListener() {
  usePushes();
  return null;
}
