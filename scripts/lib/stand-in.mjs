import { once } from 'node:events';
import { printedAddress, start } from './run.mjs';

/** Starts the in-memory server with the demo data on a free port. It ends with this process. */
export async function startStandIn(env) {
  const child = start('bun', ['backend/test/stand-in/main.ts'], {
    env: { PORT: '0', ...env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  return {
    url: await printedAddress(child),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
