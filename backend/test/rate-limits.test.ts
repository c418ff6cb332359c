import { expect, setSystemTime, test } from 'bun:test';
import { signIn } from '../src/services/auth.service';
import { useServer } from './support/server';

const server = useServer({ env: { RATE_LIMIT_SCALE: '1' } });

async function statusesOf(count, attempt) {
  const statuses = [];
  for (let i = 0; i < count; i++) statuses.push((await attempt(i)).status);
  return [...new Set(statuses)];
}

test('one address has room for 60 sign-ups an hour, and is then told the limit', async () => {
  // Invalid ones count too, and need no password hashed.
  const signUp = () => server.visitor.attempt('signUp', { body: {} });
  expect(await statusesOf(60, signUp)).toEqual([400]);
  const { status, body, headers } = await signUp();
  expect(status).toBe(429);
  expect(body.message).toStartWith('The limit is 60 sign-ups per hour.');
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('ten wrong passwords pause one account and not its neighbour', async () => {
  const [target, neighbour] = [await server.investor(), await server.investor()];
  const attempt = ({ email }, password) =>
    server.visitor.attempt('signIn', { body: { email, password } });
  expect(await statusesOf(10, () => attempt(target, 'a wrong guess'))).toEqual([401]);
  expect((await attempt(target, target.password)).status).toBe(429);
  expect((await attempt(neighbour, neighbour.password)).status).toBe(200);
});

test('a right guess is refused when ten wrong ones land while it is being checked', async () => {
  const { email, password } = await server.investor();
  const real = server.ctx.limiter;
  async function check(name, who) {
    await real.check(name, who);
    for (let n = 0; n < 10; n++) await real.consume(name, who);
  }
  const guess = signIn({ ...server.ctx, limiter: { check } }, email, password);
  await expect(guess).rejects.toMatchObject({ kind: 'rate_limited' });
});

test('link requests are limited alike for known and unknown addresses', async () => {
  for (const email of [(await server.investor()).email, 'unknown@example.test']) {
    const request = () => server.visitor.attempt('requestLink', { body: { email } });
    expect(await statusesOf(5, request)).toEqual([204]);
    expect((await request()).status).toBe(429);
  }
});

test('uses that arrive together are counted one by one, and for each person apart', async () => {
  const people = ['one', 'two', 'three'];
  const uses = Array.from({ length: 24 }, (_, n) => people[n % 3]);
  const outcomes = await Promise.allSettled(
    uses.map((who) => server.ctx.limiter.consume('linkMail', who)),
  );
  const allowed = uses.filter((_, n) => outcomes[n].status === 'fulfilled');
  expect(allowed).toEqual(uses.slice(0, 3 * 5));
});

test('a count starts again once its period is over', async () => {
  const use = () => server.ctx.limiter.consume('linkMail', 'patient');
  for (let n = 0; n < 5; n++) await use();
  await expect(use()).rejects.toMatchObject({ kind: 'rate_limited' });
  setSystemTime(Date.now() + 16 * 60_000);
  try {
    for (let n = 0; n < 5; n++) await use();
    await expect(use()).rejects.toMatchObject({ kind: 'rate_limited' });
  } finally {
    setSystemTime();
  }
});

test('a forwarded address is ignored unless a proxy is trusted', async () => {
  const headers = { 'x-forwarded-for': '127.0.0.9' };
  const response = await fetch(`${server.url}/api/auth/sign-up`, { method: 'POST', headers });
  expect(response.status).toBe(429);
});
