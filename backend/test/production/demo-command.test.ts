import { afterAll, expect, setDefaultTimeout, test } from 'bun:test';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { printedAddress, start } from '../../../scripts/lib/run.mjs';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts';
import { callerFor } from '../support/caller';
import { ffmpeg, scratchFolder } from '../support/media-files';
import { eventually } from '../support/sockets';
import { partForm } from '../support/uploads';

setDefaultTimeout(240_000);
const started = [];
afterAll(() => started.forEach((child) => child.kill('SIGKILL')));
const scratch = scratchFolder();
const DATA_DIR = scratch();

function runDemo() {
  const child = start('node', ['backend/bin/founder-video.mjs', 'demo'], {
    env: { PORT: '0', DATABASE_URL: '', DATA_DIR },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  started.push(child);
  return child;
}

/** The ids of the running ffmpeg processes that work in this demo's folder. */
const transcoders = () =>
  execFileSync('ps', ['-A', '-ww', '-o', 'pid=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => /^\s*\d+ ffmpeg /.test(line) && line.includes(DATA_DIR))
    .map((line) => parseInt(line));

let demo, token, founder;

test('a second demo on the same folder is refused, and the first carries on', async () => {
  demo = runDemo();
  const url = await printedAddress(demo);
  const body = { email: DEMO_ACCOUNTS.founder, password: DEMO_PASSWORD };
  ({ token } = await callerFor(url).call('signIn', { body }));
  founder = callerFor(url, token);

  const second = runDemo();
  const [complaint, [code]] = await Promise.all([text(second.stderr), once(second, 'exit')]);
  expect([code, complaint]).toEqual([1, expect.stringContaining('Another process is using')]);
  await founder.call('updateMe', { body: { displayName: 'Saved before the kill' } });
});

test('kill -9 of the command ends its ffmpeg too', async () => {
  const clip = Bun.file(
    await ffmpeg(
      '-f lavfi -i testsrc2=s=720x1280:d=8 -preset ultrafast -b:v 1M',
      scratch('clip.mp4'),
    ),
  );
  const { id } = await founder.call('createUpload', { body: { type: 'video', size: clip.size } });
  await founder.call('sendUploadPart', {
    params: { id, n: 0 },
    form: partForm(await clip.bytes()),
  });
  await founder.call('completeUpload', { params: { id } });
  await eventually(() => expect(transcoders()).toHaveLength(1), 90);
  // Paused, so that it cannot end by finishing.
  process.kill(transcoders()[0], 'SIGSTOP');

  demo.kill('SIGKILL');
  await eventually(() => expect(transcoders()).toEqual([]));
});

test("the next start waits out the dead owner's lock, and has its data and sign-ins", async () => {
  demo = runDemo();
  const me = await callerFor(await printedAddress(demo), token).call('getMe');
  expect(me.displayName).toBe('Saved before the kill');
  demo.kill();
  expect(await once(demo, 'exit')).toEqual([0, null]);
});
