export interface FeedCommands {
  turn: (step: number) => void;
  seekBy: (steps: number) => void;
  togglePause: () => void;
  toggleSound: () => void;
}

/** Phones have no wheel or keys; see the web twin. */
export function useBrowserInput(_enabled: boolean, _commands: FeedCommands): void {}
