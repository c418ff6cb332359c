/** Only browsers report an interrupted `play()`; see the web twin. */
export function ignoreInterruptedPlay(): void {}
