import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from './free-port.mjs';
import { find, requirePrograms } from './system-programs.mjs';

const NOBODY = 65534;

/**
 * Starts a PostgreSQL server of its own on loopback. `stop()`, or the end of this process, removes
 * it with its data. Without `durable` it skips fsync, which only a crash of the machine would show.
 */
export async function startPostgres({ durable = false, settings: ownSettings = {} } = {}) {
  await requirePrograms('postgresql');
  const programs = path.dirname(realpathSync(find.postgresql()));
  const folder = mkdtempSync(path.join(tmpdir(), 'founder-video-postgres-'));
  const data = path.join(folder, 'data');
  const port = await freePort();
  const password = randomUUID();

  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chownSync(folder, NOBODY, NOBODY);
  const asOwner = isRoot
    ? ['setpriv', `--reuid=${NOBODY}`, `--regid=${NOBODY}`, '--clear-groups']
    : [];
  const tool = (name, ...args) => {
    const [command, ...rest] = [...asOwner, path.join(programs, name), ...args];
    execFileSync(command, rest, { cwd: folder, stdio: 'pipe' });
  };

  const passwordFile = path.join(folder, 'password');
  writeFileSync(passwordFile, password);
  tool(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'password',
    `--pwfile=${passwordFile}`,
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );

  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: "''",
    max_connections: 300,
    fsync: durable ? 'on' : 'off',
    ...ownSettings,
  };
  const options = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
  let isRunning = false;

  function resume() {
    tool('pg_ctl', 'start', '-D', data, '-l', path.join(folder, 'log'), '-o', options.join(' '));
    isRunning = true;
  }

  /** Stops the server as a crash would, keeping its data for `resume()`. */
  function crash() {
    tool('pg_ctl', 'stop', '-D', data, '-m', 'immediate');
    isRunning = false;
  }

  function stop() {
    watchdog.kill();
    if (isRunning) crash();
    rmSync(folder, { recursive: true, force: true });
  }

  // Its input closes when this process ends, even by a kill, and it then clears up instead.
  const clearUp = 'read -r _; "$@" stop -D "$0/data" -m immediate; rm -rf "$0"';
  const watchdog = spawn('sh', ['-c', clearUp, folder, ...asOwner, path.join(programs, 'pg_ctl')], {
    cwd: tmpdir(),
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  watchdog.unref();
  watchdog.stdin.unref?.();

  resume();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return { url, programs, crash, resume, stop };
}
