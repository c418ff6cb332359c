const FROM_A_VIDEO = /play\(\)|supported source/;

/**
 * expo-video drops the promise of `play()`, which a browser rejects whenever a pause or a new source
 * comes first. A video that cannot play is reported through the player's status instead.
 */
export function ignoreInterruptedPlay(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const { reason } = event;
    if (reason instanceof DOMException && FROM_A_VIDEO.test(reason.message)) event.preventDefault();
  });
}
