import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

const projectEnv = {
  PATH: [path.join(root, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  DO_NOT_TRACK: '1',
};

/**
 * Starts a program with the project's own tools on its PATH. `cwd` is relative to the project.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions & { cwd?: string }} [options]
 */
export function start(command, args, { cwd = '.', env, ...options } = {}) {
  return spawn(command, args, {
    cwd: path.resolve(root, cwd),
    env: { ...process.env, ...projectEnv, ...env },
    stdio: 'inherit',
    ...options,
  });
}

/** Runs a program to its end, and passes on a request to stop so that it can shut down in order. */
export async function run(command, args, options) {
  const child = start(command, args, options);
  const stop = (signal) => child.kill(signal);
  process.on('SIGINT', stop).on('SIGTERM', stop);
  const [code, signal] = await once(child, 'exit').finally(() => {
    process.off('SIGINT', stop).off('SIGTERM', stop);
  });
  if (signal === 'SIGINT' || signal === 'SIGTERM') process.exit(130);
  if (code !== 0) throw new Error(`${[command, ...args].join(' ')} failed (${signal ?? code}).`);
}

/** The first address that a starting server prints, which it does once it is ready. */
export function printedAddress(server) {
  return new Promise((resolve, reject) => {
    createInterface({ input: server.stdout }).on('line', (line) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    server.once('exit', () => reject(new Error('The server ended before it was ready.')));
  });
}

export function announce(message) {
  console.error(`\n▸ ${message}`);
}

/** Runs a script's body, and reports a failure by its message alone. */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}
