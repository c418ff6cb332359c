import { LIMITS, runUpload } from '@founder-video/contract';
import { afterAll, expect, test } from 'bun:test';
import fc from 'fast-check';
import { once } from 'node:events';
import { connect } from 'node:net';
import { join } from 'node:path';
import { freePort } from '../../scripts/lib/free-port.mjs';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts';
import { partKey } from '../src/utils/media-files';
import { callerFor } from './support/caller';
import { ffmpeg, scratchFolder } from './support/media-files';
import { partForm, transportFor } from './support/uploads';

const port = await freePort();
const url = `http://127.0.0.1:${port}`;

let server;
let onMemory;
async function stopServer() {
  server?.kill('SIGKILL');
  await server?.exited;
}
afterAll(stopServer);
const scratch = scratchFolder();
const dataDir = scratch('data');

async function startServer() {
  const [preload, cli] = ['support/report-memory.ts', '../src/cli.ts'].map((file) =>
    join(import.meta.dirname, file),
  );
  server = Bun.spawn([process.execPath, '--preload', preload, cli, 'demo'], {
    ipc: (megabytes) => onMemory(megabytes),
    env: { PATH: process.env.PATH, PORT: String(port), DATA_DIR: dataDir },
    stdout: 'ignore',
  });
  while (!(await fetch(`${url}/api/health`).catch(() => undefined))?.ok) {
    if (server.exitCode !== null) throw new Error('The server did not start.');
    await Bun.sleep(100);
  }
}

const serverMegabytes = () =>
  new Promise((resolve) => {
    onMemory = resolve;
    server.send('memory');
  });

/** Sends the start of a part's request and hangs up, as a phone does in a tunnel. */
async function sendCutShort(token, path, bytes, share) {
  const request = new Response(partForm(bytes));
  const type = request.headers.get('content-type');
  const body = await request.bytes();
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  await once(socket, 'connect');
  socket.write(
    `PUT ${path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${token}\r\n` +
      `Content-Type: ${type}\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await new Promise((resolve) => socket.write(body.subarray(0, body.length * share), resolve));
  await Bun.sleep(20);
  socket.destroy();
  throw Object.assign(new Error('Cut.'), { status: null });
}

test('100 MB, cut at random points and across a killed server, arrives intact with no part sent twice', async () => {
  // Uncompressed sound makes a real video this large without the work of encoding one.
  const [path] = await Promise.all([
    ffmpeg(
      '-f lavfi -i testsrc=s=64x64:r=5 -f lavfi -i anoisesrc=r=192000:seed=1 -t 22.7 -ac 8 -c:a pcm_s24le',
      scratch('large.mov'),
    ),
    startServer(),
  ]);
  const file = Bun.file(path);
  expect(file.size / LIMITS.mediaBytes).toBeCloseTo(0.995, 2);

  const body = { email: DEMO_ACCOUNTS.founder, password: DEMO_PASSWORD };
  const { token } = await callerFor(url).call('signIn', { body });
  const real = transportFor(callerFor(url, token), file, 'video');
  const cuts = new Map(fc.sample(fc.tuple(fc.nat(49), fc.nat(99)), { seed: 5, numRuns: 10 }));
  const finished = [];
  const memory = [];
  let restart;

  const video = await runUpload({
    size: file.size,
    wait: () => Bun.sleep(50),
    transport: {
      ...real,
      async sendPart(id, part) {
        if (cuts.has(part.n)) {
          const share = cuts.get(part.n) / 100;
          cuts.delete(part.n);
          const bytes = await file.slice(part.start, part.end).bytes();
          await sendCutShort(token, `/api/uploads/${id}/parts/${part.n}`, bytes, share);
        }
        if (part.n === 45 && !restart) {
          await stopServer();
          restart = startServer();
        }
        await real.sendPart(id, part);
        finished.push(part.n);
        if (!restart && part.n % 4 === 0) memory.push(await serverMegabytes());
      },
      async complete(id) {
        const stored = new Bun.CryptoHasher('sha256');
        for (const n of finished)
          stored.update(await Bun.file(join(dataDir, 'media', partKey(id, n))).bytes());
        expect(stored.digest('hex')).toBe(Bun.SHA256.hash(await file.bytes(), 'hex'));
        return real.complete(id);
      },
    },
  });

  expect(cuts.size).toBe(0);
  expect(finished).toEqual([...Array(50).keys()]);
  expect(video.durationSec).toBeCloseTo(22.7, 0);
  // Holding the parts would add 88 MB from the first reading to the last.
  expect(memory.at(-1) - memory[0]).toBeLessThan(40);
}, 300_000);
