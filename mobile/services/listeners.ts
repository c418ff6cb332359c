type Listener = (...args: never[]) => void;

interface Listeners<Events> {
  /** Returns the function that removes the listener. */
  add: <Name extends keyof Events>(name: Name, listener: Events[Name] & Listener) => () => void;
  tell: (name: keyof Events, ...args: unknown[]) => void;
}

/** Listeners by event name, each typed by its name. */
export function createListeners<Events>(): Listeners<Events> {
  const all = new Set<{ name: keyof Events; listener: Listener }>();
  return {
    add: (name, listener) => {
      const entry = { name, listener };
      all.add(entry);
      return () => void all.delete(entry);
    },
    tell: (name, ...args) => {
      for (const entry of [...all]) if (entry.name === name) entry.listener(...(args as never[]));
    },
  };
}
