import { isAdult, WORDING } from '@founder-video/contract';
import { describe, expect, test } from 'bun:test';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { useServer } from './support/server';
import { eventually } from './support/sockets';

const server = useServer();
const MINUTE = 60_000;

const details = (values = {}) => ({
  email: `${crypto.randomUUID()}@example.test`,
  password: 'correct horse',
  birthDate: '1990-01-01',
  country: 'DE',
  ...values,
});
const signUp = (values?) => server.visitor.attempt('signUp', { body: details(values) });
const signIn = (email, password) => server.visitor.attempt('signIn', { body: { email, password } });

async function mailedLink(email) {
  await server.visitor.call('requestLink', { body: { email } });
  await server.settleJobs();
  const { text } = server.mails.findLast((mail) => mail.to === email);
  return { token: text.match(/token=(\S+)/)[1], code: text.match(/: (\d{8})/)[1] };
}

describe('sign-up', () => {
  test('takes an address and a country as people type them', async () => {
    const { body } = await signUp({ email: '  \u202aZoë@Example.TEST\u202c ', country: 'fr' });
    expect(body.user).toMatchObject({ email: 'zoë@example.test', country: 'FR', displayName: '' });
    expect((await signIn('ZOË@example.test', 'correct horse')).status).toBe(200);
    expect((await signUp({ email: 'zoë@example.test' })).status).toBe(409);
  });

  test.each([
    ['2009-01-06', '2027-01-06', true],
    ['2009-01-07', '2027-01-06', false],
    ['2008-02-29', '2026-02-28', false],
    ['2008-02-29', '2026-03-01', true],
    ['9999-01-01', '2027-01-06', false],
  ])('someone born on %s is, on %s, an adult: %p', (birthDate, today, adult) => {
    expect(isAdult(birthDate, today)).toBe(adult);
  });

  test('refuses a 17-year-old', async () => {
    const { status, body } = await signUp({ birthDate: `${new Date().getFullYear() - 17}-01-01` });
    expect([status, body.message]).toEqual([400, WORDING.underAge]);
  });

  test.each([
    ['password', 'short', 'at least 8'],
    ['password', '🙂'.repeat(19), '72 bytes'],
    ['birthDate', '1990-02-30', 'birth date'],
    ['country', 'XX', 'country'],
    ['email', 'a@b.test, c@d.test', 'email'],
    ['email', 'a\x01@b.test', 'email'],
    ['email', '.a@b.test', 'email'],
    ['email', 'a@b.test?', 'email'],
    ['email', 'a@1.2', 'email'],
  ])('names a bad %s', async (field, value, cause) => {
    const { status, body } = await signUp({ [field]: value });
    expect(status).toBe(400);
    expect(body.fields[field]).toContain(cause);
  });

  test('cannot choose its role', async () => {
    expect((await signUp({ role: 'staff' })).body.user.role).toBe('investor');
  });
});

describe('sign-in', () => {
  test('answers a wrong password and an unknown address alike', async () => {
    const { body } = await signUp({ password: 'p'.repeat(72) });
    const wrong = await signIn(body.user.email, 'p'.repeat(73));
    expect(wrong.status).toBe(401);
    expect((await signIn('nobody@example.test', 'whatever')).text).toBe(wrong.text);
  });

  test('signing out ends that token and its socket, and no other', async () => {
    const phone = await server.investor();
    const tablet = server.as((await signIn(phone.email, phone.password)).body.token);
    const { socket } = await phone.listen();
    await phone.call('signOut');
    await eventually(() => expect(socket.connected).toBe(false));
    expect((await phone.attempt('getMe')).status).toBe(401);
    expect(await phone.listen().catch((error) => error.message)).toBe('signed_out');
    expect((await tablet.call('getMe')).id).toBe(phone.id);
  });

  test('the country and the role cannot be changed afterwards', async () => {
    const investor = await server.investor();
    const body = { displayName: 'Greta', country: 'FR', role: 'staff' };
    await investor.attempt('updateMe', { body });
    expect(await investor.call('getMe')).toMatchObject({ country: 'DE', role: 'investor' });
  });

  test("a sign-in's id ends it without the token, and opens nothing", async () => {
    const phone = await server.investor();
    const tablet = server.as((await signIn(phone.email, phone.password)).body.token);
    const { sid } = JSON.parse(Buffer.from(phone.token.split('.')[1], 'base64url').toString());
    expect((await server.as(sid).attempt('getMe')).status).toBe(401);

    await server.visitor.call('endSignIn', { body: { sid } });
    expect((await server.visitor.attempt('endSignIn', { body: { sid } })).status).toBe(204);
    expect((await phone.attempt('getMe')).status).toBe(401);
    expect((await tablet.call('getMe')).id).toBe(phone.id);
  });
});

describe('the mailed link', () => {
  test('works once, and its first use locks out whoever chose the password', async () => {
    const squatter = await server.investor();
    const { token } = await mailedLink(squatter.email);
    const uses = await Promise.all(
      [1, 2].map(() => server.visitor.attempt('signInWithLink', { body: { token } })),
    );
    expect(uses.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(uses.find(({ status }) => status === 200).body.passwordReplaced).toBe(true);
    expect((await squatter.attempt('getMe')).status).toBe(401);
    expect((await signIn(squatter.email, squatter.password)).status).toBe(401);
  });

  test('lets its holder, and nobody else, set a password that signs out other devices', async () => {
    const { email } = await server.investor({ emailProvenAt: new Date() });
    const other = server.as((await signIn(email, 'demo-password')).body.token);
    const body = { password: 'a new password' };
    expect((await other.attempt('setPassword', { body })).status).toBe(403);

    const { code } = await mailedLink(email);
    const typed = `${code.slice(0, 4)} ${code.slice(4)}`;
    const session = await server.visitor.call('signInWithCode', { body: { email, code: typed } });
    expect(session.passwordReplaced).toBe(false);
    await server.as(session.token).call('setPassword', { body });
    expect((await other.attempt('getMe')).status).toBe(401);
    expect((await signIn(email, body.password)).status).toBe(200);
  });

  test('expires after 15 minutes', async () => {
    const { token } = await mailedLink((await server.investor()).email);
    server.advanceClock(15 * MINUTE + 1);
    expect((await server.visitor.attempt('signInWithLink', { body: { token } })).status).toBe(400);
  });

  test('stops taking its code after five wrong guesses', async () => {
    const { email } = await server.investor();
    const { code } = await mailedLink(email);
    const guess = (code) => server.visitor.attempt('signInWithCode', { body: { email, code } });
    for (let i = 0; i < 5; i++) await guess(code === '00000000' ? '00000001' : '00000000');
    expect((await guess(code)).status).toBe(400);
  });

  test('is not sent to an unknown address, which gets the same answer', async () => {
    await server.visitor.call('requestLink', { body: { email: 'unknown@example.test' } });
    await server.settleJobs();
    expect(server.mails.map(({ to }) => to)).not.toContain('unknown@example.test');
  });

  test('lands in the outbox folder when there is no SMTP server', async () => {
    const { token } = await mailedLink((await server.investor()).email);
    const outbox = join(server.ctx.config.dataDir, 'outbox');
    const newest = (await readdir(outbox)).sort().at(-1);
    expect(await Bun.file(join(outbox, newest)).text()).toContain(`/link?token=${token}`);
  });
});
