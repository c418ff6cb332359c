import { useEffect, useReducer } from 'react';
import { remainingWaitMs } from '@/services/lock';
import { useLock } from '@/store/lock';

/** Seconds until the next try is allowed, counting down. */
export function usePasscodeWait(): number {
  const lockedUntil = useLock((lock) => lock.saved?.lockedUntil);
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = lockedUntil ? Math.ceil(remainingWaitMs() / 1000) : 0;
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(redraw, 500);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return seconds;
}
