import { expect, test } from 'bun:test';
import { join } from 'node:path';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import { createDatabase } from '../stand-in/database';
import { callerFor } from '../support/caller';
import { scratchFolder } from '../support/media-files';
import { smallPhoto, upload } from '../support/uploads';
import { runCommand, useCluster } from './cluster';

const cluster = useCluster();
const scratch = scratchFolder();

async function refusalOf(command, settings) {
  const run = runCommand(command.split(' '), { PORT: '0', ...settings });
  expect(await run.exited).toBe(1);
  expect(run.output).not.toMatch(/^\s+at /m);
  return run.output;
}

/** Runs the commands that the manual gives under a heading, exactly as written. */
async function followManual(heading, env) {
  const manual = await Bun.file(join(import.meta.dirname, '../../../docs/deployment.md')).text();
  const [, commands] = RegExp(`### ${heading}\\n[^]*?\`\`\`sh\\n([^]*?)\`\`\``).exec(manual);
  const PATH = `${cluster.postgres.programs}:${process.env.PATH}`;
  const shell = Bun.spawn(['sh', '-euc', commands], { env: { PATH, ...env }, stdout: 'ignore' });
  expect(await shell.exited).toBe(0);
}

test.each(['serve', 'worker'])(
  '%s refuses to start, naming all that is missing',
  async (command) => {
    const output = await refusalOf(command, { PATH: '' });
    for (const name of [
      'DATABASE_URL',
      'APP_SECRET',
      'PUBLIC_URL',
      'SMTP_URL',
      'STORAGE_COUNTRY',
      'ffmpeg',
    ]) {
      expect(output).toContain(name);
    }
  },
);

test('production refuses storage outside the EU, a short secret and an unreachable database', async () => {
  const refusalWith = (changes) => refusalOf('serve', { ...cluster.settings, ...changes });
  const nowhere = `postgres://app:hidden-password@127.0.0.1:${await freePort()}/app`;
  expect(await refusalWith({ STORAGE_COUNTRY: 'US' })).toContain('EU country');
  expect(await refusalWith({ APP_SECRET: 'short' })).toContain('32 characters');
  const unreachable = await refusalWith({ DATABASE_URL: nowhere });
  expect(unreachable).toContain('cannot be reached');
  expect(unreachable).not.toContain('hidden-password');
});

test('production refuses a folder that it cannot write to, and a database that is unfit', async () => {
  const refusalWith = (changes) => refusalOf('worker', { ...cluster.settings, ...changes });
  const at = (changes) => Object.assign(new URL(cluster.postgres.url), changes).href;
  await cluster.sql(`create database plain_c template template0 encoding 'UTF8' locale 'C'`);
  await cluster.sql(`create database latin template template0 encoding 'LATIN1' locale 'C'`);
  await cluster.sql(`create user guest password 'guest'`);
  const refusals = await Promise.all([
    refusalWith({ DATA_DIR: join(import.meta.filename, 'data') }),
    refusalWith({ DATABASE_URL: at({ pathname: 'plain_c' }) }),
    refusalWith({ DATABASE_URL: at({ pathname: 'latin' }) }),
    refusalWith({ DATABASE_URL: at({ username: 'guest', password: 'guest' }) }),
    refusalWith({ TRUST_PROXY: 'true' }),
  ]);
  const causes = [
    'DATA_DIR cannot be written',
    'UTF-8 locale',
    'UTF-8 locale',
    'must own',
    'TRUST_PROXY: must be a whole number',
  ];
  expect(refusals).toEqual(causes.map((cause) => expect.stringContaining(cause)));
});

test('invite-staff without the secret is refused, since its link would never work', async () => {
  const settings = { ...cluster.settings, APP_SECRET: '' };
  expect(await refusalOf('invite-staff first@example.test', settings)).toContain('APP_SECRET');
});

test('production has no demo account and no fault injection, and sets security headers', async () => {
  const { url } = cluster.apis[0];
  const body = { email: 'staff@example.test', password: 'demo-password' };
  expect((await callerFor(url).attempt('signIn', { body })).status).toBe(401);
  const response = await fetch(`${url}/stand-in/account`, { method: 'POST' });
  expect(response.status).toBe(404);
  expect(response.headers.get('strict-transport-security')).toContain('max-age');
  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
});

test('the first staff account comes from invite-staff', async () => {
  const email = 'first@example.test';
  const run = runCommand(['invite-staff', email], cluster.settings);
  expect(await run.exited).toBe(0);
  const [, token] = /https:\/\/app\.example\.test\/invitation\?token=(\S+)/.exec(run.output);
  const details = {
    displayName: 'Fictional Staff',
    password: 'long enough',
    birthDate: '1990-01-01',
    country: 'DE',
  };
  const { user } = await callerFor(cluster.apis[0].url).call('acceptInvitation', {
    body: { token, email, ...details },
  });
  expect(user.role).toBe('staff');
});

test('a backup taken while running restores on an empty machine, as the manual says', async () => {
  const [api] = cluster.apis;
  const startup = await cluster.startup();
  const [founder, investor] = [await cluster.founderOf(startup), await cluster.account()];
  const params = { id: startup.id };
  const photo = await upload(founder.on(api), await smallPhoto(), 'photo');
  await investor.on(api).call('follow', { params });
  await founder.on(api).call('postUpdate', {
    body: { clientId: crypto.randomUUID(), text: 'Kept', uploadIds: [photo.id] },
  });
  await investor
    .on(api)
    .call('messageStartup', { params, body: { clientId: crypto.randomUUID(), text: 'Also kept' } });
  await cluster.expectNoJobLeft();
  const holdings = async ({ all }) => {
    const [feed, conversations] = [await all('getFeed'), await all('listConversations')];
    const found = await all('discover', { query: { q: 'fictonal' } });
    const bytes = await (await fetch(api.url + feed[0].media[0].url)).bytes();
    return { feed, conversations, found, bytes };
  };
  const before = await holdings(investor.on(api));

  const BACKUP_DIR = scratch();
  await followManual('Back up', { ...cluster.settings, BACKUP_DIR });
  const empty = { DATABASE_URL: await createDatabase(cluster.postgres.url), DATA_DIR: scratch() };
  await followManual('Restore', { ...empty, BACKUP_DIR });
  await cluster.restart(empty);

  expect((await investor.on(api).attempt('getMe')).status).toBe(401);
  const signIn = async ({ email, password }) =>
    callerFor(
      api.url,
      (await callerFor(api.url).call('signIn', { body: { email, password } })).token,
    );
  expect(await holdings(await signIn(investor))).toEqual(before);
  expect((await upload(await signIn(founder), await smallPhoto(), 'photo')).width).toBe(
    photo.width,
  );
});

test('rate limits are shared by all API processes', async () => {
  await cluster.restart({ RATE_LIMIT_SCALE: '1' });
  const body = { email: 'nobody@example.test' };
  const statuses = [];
  for (let n = 0; n < 6; n++) {
    statuses.push(
      (await callerFor(cluster.apis[n % 2].url).attempt('requestLink', { body })).status,
    );
  }
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('production refuses a database that the demo has used', async () => {
  await cluster.account({ email: 'investor@example.test' });
  expect(await refusalOf('serve', cluster.settings)).toContain('demo account');
});
