import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3Client } from 'bun';
import { freePort } from '../../../scripts/lib/free-port.mjs';

/** The path of SeaweedFS's `weed` program. Without it, the S3 tests are skipped. */
export const weedProgram = process.env.WEED_PROGRAM;

/** A real S3 server on loopback. Gives the settings of an empty bucket, and `stop`. */
export async function startSeaweedFs() {
  const folder = await mkdtemp(path.join(tmpdir(), 'weed-'));
  const keys = { accessKey: 'test-key', secretKey: crypto.randomUUID() };
  const identities = [
    { name: 'test', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const server = Bun.spawn(
    [
      ...[weedProgram, 'server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-master.volumeSizeLimitMB=256', '-master.raftHashicorp'],
      ...['-master.electionTimeout=1s', '-volume.minFreeSpace=0'],
      ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
      ...['-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
      ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
    ],
    { cwd: folder, stdout: 'ignore', stderr: 'ignore' },
  );
  const stop = async () => {
    server.kill('SIGKILL');
    await server.exited;
    await rm(folder, { recursive: true, force: true });
  };

  const s3 = {
    endpoint: `http://127.0.0.1:${ports['s3.port']}`,
    region: 'eu-central-1',
    bucket: 'media',
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
  };
  // An administrator's first write creates the bucket.
  for (const deadline = Date.now() + 90_000; ; await Bun.sleep(200)) {
    try {
      await new S3Client(s3).write('ready', 'yes');
      return { s3, stop };
    } catch (cause) {
      if (Date.now() < deadline && server.exitCode === null) continue;
      await stop();
      throw new Error('SeaweedFS did not start.', { cause });
    }
  }
}
