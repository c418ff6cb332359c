import type { Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

interface Point {
  x: number;
  y: number;
}

const FRAME_MS = 16;

/** A real finger: the browser's own touch events, a frame apart. */
export async function fingerOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let at: Point = { x: 0, y: 0 };
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd') =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [at],
    });

  const finger = {
    async down(point: Point) {
      at = point;
      await send('touchStart');
    },
    async move(to: Point, durationMs = 130) {
      const from = at;
      const steps = Math.ceil(durationMs / FRAME_MS);
      for (let step = 1; step <= steps; step++) {
        await sleep(FRAME_MS);
        const part = step / steps;
        at = { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
        // Not awaited: a finger does not wait for a busy page.
        void send('touchMove');
      }
    },
    async up() {
      await send('touchEnd');
    },
    /** A third of the screen, towards the next or the previous card. */
    async swipe(towards: 'next' | 'previous' = 'next', durationMs?: number) {
      const [low, high] = [
        { x: 150, y: 470 },
        { x: 150, y: 190 },
      ];
      await finger.down(towards === 'next' ? low : high);
      await finger.move(towards === 'next' ? high : low, durationMs);
      await finger.up();
    },
  };
  return finger;
}
