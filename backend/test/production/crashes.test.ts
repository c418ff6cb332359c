import { expect, test } from 'bun:test';
import { ffmpeg, scratchFolder } from '../support/media-files';
import { eventually } from '../support/sockets';
import { upload } from '../support/uploads';
import { useCluster } from './cluster';
import { persistentCaller, startLoad } from './load';

const cluster = useCluster();
const scratch = scratchFolder();

const message = (startup, text) => ({
  params: { id: startup.id },
  body: { clientId: crypto.randomUUID(), text },
});

async function conversation() {
  const startup = await cluster.startup();
  return { startup, founder: await cluster.founderOf(startup), investor: await cluster.account() };
}

/** Stands for the half minute after which a dead worker's silence counts. */
const ageHeartbeats = () =>
  cluster.sql(
    `update pgboss.job set heartbeat_on = now() - interval '1 minute' where state = 'active'`,
  );

test('a message sent to one process reaches a socket on the other, however long it is', async () => {
  const [one, other] = cluster.apis;
  const { startup, founder, investor } = await conversation();
  const socket = await founder.on(other).listen();

  // The second is too large for a PostgreSQL notification.
  for (const [n, text] of ['Hello', '🌱'.repeat(2000)].entries()) {
    await investor.on(one).call('messageStartup', message(startup, text));
    expect((await socket.next('message:new', n + 1)).text).toBe(text);
  }
  expect((await socket.next('push')).kind).toBe('newMessage');
});

test('a suspension disconnects the person on both processes', async () => {
  const [one] = cluster.apis;
  const { startup, founder, investor } = await conversation();
  const staff = (await cluster.account({ role: 'staff' })).on(one);
  const sockets = await Promise.all(cluster.apis.map((api) => investor.on(api).listen()));
  const { id } = await investor.on(one).call('messageStartup', message(startup, 'Buy now'));

  const body = { targetType: 'message', targetId: id, reason: 'spam' };
  await founder.on(one).call('fileReport', { body });
  const [report] = await staff.all('listReports');
  await staff.call('suspendReported', { params: { id: report.id }, body: { reason: 'Spam' } });

  await eventually(() =>
    expect(sockets.map(({ socket }) => socket.connected)).toEqual([false, false]),
  );
  for (const api of cluster.apis)
    expect((await investor.on(api).attempt('getMe')).status).toBe(401);
});

test('killing each process, then PostgreSQL, loses and doubles nothing under load', async () => {
  const load = await startLoad(cluster);
  for (const one of cluster.all) {
    await load.progress();
    await one.stop('SIGKILL');
    if (one === cluster.worker) await ageHeartbeats();
    await load.progress();
    await one.start();
  }
  expect(load.failures).toEqual([]);

  await load.progress();
  cluster.postgres.crash();
  for (const { url } of cluster.apis) {
    expect((await fetch(`${url}/api/health`)).status).toBe(200);
    expect((await fetch(`${url}/api/ready`)).status).toBe(503);
  }
  await eventually(() => expect(load.failures.length).toBeGreaterThan(20));
  cluster.postgres.resume();
  await load.progress();

  await load.finish();
  expect(new Set(load.failures)).toEqual(new Set([503]));
});

test('after PostgreSQL restarts, sockets are told to catch up, and then hear again', async () => {
  const [one, other] = cluster.apis;
  const { startup, founder, investor } = await conversation();
  const before = await eventually(() => founder.on(other).listen());

  cluster.postgres.crash();
  cluster.postgres.resume();
  // Events sent before the process listens again are lost, so a socket must not stay open.
  await eventually(() => expect(before.socket.connected).toBe(false));

  const after = await founder.on(other).listen();
  await persistentCaller(investor, [one]).call('messageStartup', message(startup, 'Back'));
  expect((await after.next('message:new')).text).toBe('Back');
});

test('a video whose worker is killed halfway is finished by the next one', async () => {
  const { founder } = await conversation();
  const clip = await ffmpeg(
    '-f lavfi -i testsrc2=s=720x1280:d=4 -preset ultrafast',
    scratch('clip.mp4'),
  );
  const uploading = upload(persistentCaller(founder, cluster.apis), Bun.file(clip), 'video');
  const videoJobs = () =>
    cluster.sql(`select state, retry_count from pgboss.job where name = 'process-video'`);
  await eventually(async () => expect(await videoJobs()).toMatchObject([{ state: 'active' }]), 60);

  await cluster.worker.stop('SIGKILL');
  await ageHeartbeats();
  await cluster.worker.start();

  const { url } = await uploading;
  expect((await fetch(cluster.apis[0].url + url)).status).toBe(200);
  await cluster.expectNoJobLeft();
  expect(await videoJobs()).toEqual([{ state: 'completed', retry_count: 1 }]);
});

test('on SIGTERM a process finishes the request in hand, closes its sockets and exits', async () => {
  const [api] = cluster.apis;
  const { startup, investor } = await conversation();
  const { socket } = await investor.on(api).listen();
  const blocker = await cluster.connection.pool.connect();
  await blocker.query('begin; lock table messages');
  const sending = investor.on(api).call('messageStartup', message(startup, 'Just in time'));
  const waiting = `select 1 from pg_locks where relation = 'messages'::regclass and not granted`;
  await eventually(async () => expect(await cluster.sql(waiting)).not.toEqual([]));

  const exited = api.stop('SIGTERM');
  await eventually(() => expect(socket.connected).toBe(false));
  await blocker.query('commit');
  blocker.release();

  expect((await sending).text).toBe('Just in time');
  expect(await exited).toBe(0);
  expect(api.run.output).not.toMatch(RegExp(`Just in time|${investor.email}|${investor.token}`));
});

test('a process still exits when asked to while PostgreSQL is down', async () => {
  cluster.postgres.crash();
  const codes = await Promise.all(
    [cluster.apis[1], cluster.worker].map((one) => one.stop('SIGTERM')),
  );
  for (const code of codes) expect([0, 1]).toContain(code);
});
