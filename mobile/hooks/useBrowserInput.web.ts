import { useEffect, useEffectEvent } from 'react';
import type { FeedCommands } from './useBrowserInput';

/** A trackpad keeps sending events as it coasts, so one turn needs a pause or a fresh push. */
const WHEEL_PAUSE_MS = 160;
const WHEEL_TURN_MS = 450;
const LEAST_WHEEL_DELTA = 4;
const CLICK_SLOP = 24;

const KEYS: Record<string, (commands: FeedCommands) => void> = {
  ArrowDown: ({ turn }) => turn(1),
  PageDown: ({ turn }) => turn(1),
  ArrowUp: ({ turn }) => turn(-1),
  PageUp: ({ turn }) => turn(-1),
  ArrowRight: ({ seekBy }) => seekBy(1),
  ArrowLeft: ({ seekBy }) => seekBy(-1),
  ' ': ({ togglePause }) => togglePause(),
  m: ({ toggleSound }) => toggleSound(),
};

/** The wheel, the keys and a browser's habits around drags, for a feed that fills the window. */
export function useBrowserInput(enabled: boolean, commands: FeedCommands): void {
  const run = useEffectEvent((command: (commands: FeedCommands) => void) => command(commands));

  useEffect(() => {
    if (!enabled) return;
    let lastWheel = { atMs: -Infinity, strength: 0 };
    let lastTurnMs = -Infinity;
    let pressedAtY = 0;

    function onWheel({ deltaY, timeStamp, ctrlKey }: WheelEvent) {
      const strength = Math.abs(deltaY);
      if (ctrlKey || strength < LEAST_WHEEL_DELTA) return;
      const isAfterPause = timeStamp - lastWheel.atMs > WHEEL_PAUSE_MS;
      const isPushed = strength > lastWheel.strength && timeStamp - lastTurnMs > WHEEL_TURN_MS;
      lastWheel = { atMs: timeStamp, strength };
      if (!isAfterPause && !isPushed) return;
      lastTurnMs = timeStamp;
      run(({ turn }) => turn(Math.sign(deltaY)));
    }

    function onKey(event: KeyboardEvent) {
      const command = KEYS[event.key];
      const pressesButton = event.key === ' ' && event.target instanceof HTMLButtonElement;
      if (!command || pressesButton || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      run(command);
    }

    // A card moves with the mouse that drags it, so the browser takes the drag for a click.
    function onClick(event: MouseEvent) {
      const wasDrag = event.detail > 0 && Math.abs(event.clientY - pressedAtY) > CLICK_SLOP;
      if (wasDrag) event.stopPropagation();
    }

    // Left to itself, the browser flings an unseen scroll and swallows the next second's tap.
    function onTouchMove(event: TouchEvent) {
      if (event.cancelable && event.touches.length === 1) event.preventDefault();
    }

    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    window.addEventListener('wheel', onWheel, options);
    window.addEventListener('keydown', onKey, options);
    window.addEventListener('pointerdown', (event) => (pressedAtY = event.clientY), options);
    window.addEventListener('click', onClick, options);
    window.addEventListener('touchmove', onTouchMove, { ...options, passive: false });
    return () => listening.abort();
  }, [enabled]);
}
