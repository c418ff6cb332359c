import { setTimeout as sleep } from 'node:timers/promises';

/** About three seconds of a 720p video, sent at once so that it starts at once. */
export const BURST_BYTES = 500_000;
/** Two and a half times the 720p rate, which leaves room to play at 2×. */
export const PACED_BYTES_PER_SEC = 420_000;

/**
 * Slows a download to a little ahead of playback. Players treat their buffer limits as hints, and
 * would otherwise fill the link with a pitch that the viewer leaves after three seconds.
 */
export async function* pace(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const startedAt = performance.now();
  let sent = 0;
  for await (const chunk of chunks) {
    const dueInMs =
      startedAt + ((sent - BURST_BYTES) / PACED_BYTES_PER_SEC) * 1000 - performance.now();
    if (dueInMs > 0) await sleep(dueInMs);
    sent += chunk.length;
    yield chunk;
  }
}
