import { useEffect, useReducer } from 'react';
import { noteWaitServed, remainingWaitMs } from '@/services/lock';
import { useLock } from '@/store/lock';

/** Seconds until the next try is allowed, counting down. */
export function usePasscodeWait(): number {
  const waitEndsAt = useLock((lock) => lock.waitEndsAt);
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = waitEndsAt ? Math.ceil(remainingWaitMs() / 1000) : 0;
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(redraw, 500);
    return () => {
      clearInterval(timer);
      void noteWaitServed();
    };
  }, [isWaiting]);

  return seconds;
}
