import { expect, test } from 'bun:test';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import { callerFor } from '../support/caller';
import { startSeaweedFs, weedProgram } from '../support/seaweedfs';
import { eventually } from '../support/sockets';
import { partForm, smallPhoto, upload } from '../support/uploads';
import { useCluster } from './cluster';

const cluster = useCluster();
const OUT_OF_REACH = { status: 503, body: { message: expect.stringContaining('out of reach') } };
const OUT_OF_STORAGE = {
  status: 503,
  body: { message: expect.stringContaining('out of storage') },
};

const hasFailedOnce = (name) =>
  eventually(async () => {
    const retried = `select 1 from pgboss.job where name = '${name}' and state = 'retry'`;
    expect(await cluster.sql(retried)).not.toEqual([]);
  }, 60);

/** One photo's upload, a step at a time. */
async function beginUpload(founder) {
  const photo = await smallPhoto();
  const { id } = await founder.call('createUpload', { body: { type: 'photo', size: photo.size } });
  const params = { id };
  return {
    sendPart: () =>
      founder.attempt('sendUploadPart', { params: { id, n: 0 }, form: partForm(photo) }),
    complete: () => founder.call('completeUpload', { params }),
    ready: () =>
      eventually(
        async () => expect((await founder.call('getUpload', { params })).state).toBe('ready'),
        90,
      ),
  };
}

/** While the fault lasts, uploads are refused clearly or wait; afterwards every one finishes. */
async function expectUploadsToOutlast({ begin, end, refusal, meanwhile }) {
  const [api] = cluster.apis;
  const founder = (await cluster.founderOf(await cluster.startup())).on(api);
  const earlier = await upload(founder, await smallPhoto(), 'photo');
  const [sent, unsent] = [await beginUpload(founder), await beginUpload(founder)];
  expect((await sent.sendPart()).status).toBe(204);
  await cluster.expectNoJobLeft();

  await begin();
  expect(await unsent.sendPart()).toMatchObject(refusal);
  await sent.complete();
  await hasFailedOnce('process-photo');
  await founder.call('postUpdate', {
    body: { clientId: crypto.randomUUID(), text: 'Text works.' },
  });
  await meanwhile(await fetch(api.url + earlier.url));
  await end();

  expect((await unsent.sendPart()).status).toBe(204);
  await unsent.complete();
  await Promise.all([sent.ready(), unsent.ready()]);
  expect((await fetch(api.url + earlier.url)).status).toBe(200);
  await cluster.expectNoJobLeft();
}

const expectOutOfReach = async (response) =>
  expect({ status: response.status, body: await response.json() }).toMatchObject(OUT_OF_REACH);

test('a sign-in link asked for while SMTP is down arrives once it is back, and works', async () => {
  const { email } = await cluster.account();
  const visitor = callerFor(cluster.apis[0].url);
  await visitor.call('requestLink', { body: { email } });
  await hasFailedOnce('send-sign-in-link');

  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => (mails.push(mail), done())),
  });
  smtp.listen(cluster.smtpPort, '127.0.0.1');
  await cluster.expectNoJobLeft();
  smtp.close();

  expect(mails.map((mail) => mail.to.text)).toEqual([email]);
  const [, token] = /https:\/\/app\.example\.test\/link\?token=(\S+)/.exec(mails[0].text);
  expect((await visitor.call('signInWithLink', { body: { token } })).user.email).toBe(email);
  expect(cluster.worker.run.output).not.toContain(email);
});

test('uploads outlast a media folder that cannot be read', () => {
  const folder = join(cluster.settings.DATA_DIR, 'media');
  return expectUploadsToOutlast({
    begin: () => (renameSync(folder, `${folder}-away`), writeFileSync(folder, '')),
    end: () => (rmSync(folder), renameSync(`${folder}-away`, folder)),
    refusal: OUT_OF_REACH,
    meanwhile: expectOutOfReach,
  });
});

test.skipIf(!weedProgram)('uploads outlast an S3 store that is down', async () => {
  const { s3, stop } = await startSeaweedFs();
  const connections = new Set();
  const relay = createServer((client) => {
    const store = connect(Number(new URL(s3.endpoint).port), '127.0.0.1');
    for (const socket of [client, store]) connections.add(socket.on('error', () => {}));
    client.pipe(store).pipe(client);
  });
  const port = await freePort();
  const open = () => once(relay.listen(port, '127.0.0.1'), 'listening');
  const close = () => (relay.close(), connections.forEach((socket) => socket.destroy()));
  try {
    await open();
    await cluster.restart({
      S3_ENDPOINT: `http://127.0.0.1:${port}`,
      S3_BUCKET: s3.bucket,
      S3_REGION: s3.region,
      S3_ACCESS_KEY_ID: s3.accessKeyId,
      S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
    });
    await expectUploadsToOutlast({
      begin: close,
      end: open,
      refusal: OUT_OF_REACH,
      meanwhile: expectOutOfReach,
    });
  } finally {
    close();
    await stop();
  }
});

const UNSHARE = ['unshare', '--map-root-user', '--mount'];
const canMount = Bun.which('unshare') && Bun.spawnSync([...UNSHARE, 'true']).success;

test.skipIf(!canMount)('uploads outlast a full disk', async () => {
  // A real 2 MB file system that exists only for as long as this child does.
  const mountPoint = join(cluster.settings.DATA_DIR, 'small-disk');
  mkdirSync(mountPoint);
  const script = 'mount -t tmpfs -o size=2m tmpfs "$0" && echo mounted && cat';
  const holder = Bun.spawn([...UNSHARE, 'sh', '-c', script, mountPoint], { stdin: 'pipe' });
  try {
    expect((await holder.stdout.getReader().read()).done).toBe(false);
    const disk = `/proc/${holder.pid}/root${mountPoint}`;
    const filler = join(disk, 'filler');
    await cluster.restart({ DATA_DIR: disk });
    await expectUploadsToOutlast({
      begin: () => expect(() => writeFileSync(filler, Buffer.alloc(3_000_000))).toThrow('ENOSPC'),
      end: () => rmSync(filler),
      refusal: OUT_OF_STORAGE,
      meanwhile: (response) => expect(response.status).toBe(200),
    });
  } finally {
    holder.stdin.end();
  }
});
