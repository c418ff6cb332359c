import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { start } from './run.mjs';

/** Starts the in-memory server with the demo data on a free port. It ends with this process. */
export async function startStandIn(env) {
  const child = start('bun', ['backend/test/stand-in/main.ts'], {
    env: { PORT: '0', ...env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error('The stand-in server ended before it was ready.')), reject);
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
