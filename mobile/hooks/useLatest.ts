import { useLayoutEffect, useRef, type RefObject } from 'react';

/** The newest value, for a timer or gesture that outlives the render that set it up. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
