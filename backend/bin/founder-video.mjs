#!/usr/bin/env node
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';

// The server runs on Bun, which npm installs with this package, so Node is all that is needed.
const bun = createRequire(import.meta.url).resolve('bun/bin/bun.exe');
const cli = fileURLToPath(new URL('../src/cli.ts', import.meta.url));

const server = spawn(bun, ['--no-install', '--no-orphans', cli, ...process.argv.slice(2)], {
  env: { ...process.env, DO_NOT_TRACK: '1' },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
