import { READ_ONLY_REASONS } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import * as t from '../src/db/schema';
import { useServer } from './support/server';

const server = useServer();
const on = ({ id }, body?) => ({ params: { id }, body });
const written = (text) => ({ clientId: crypto.randomUUID(), text });

async function logOf(staff) {
  const { staffId, action } = t.staffActions;
  const rows = await server.ctx.db
    .select()
    .from(t.staffActions)
    .where(eq(staffId, staff.id))
    .orderBy(action);
  return rows.map((row) => [row.action, row.reason]);
}

test('each step of a review is logged with its reason, and a refused one is not', async () => {
  const [staff, startup] = [await server.staff(), await server.startup({ status: 'applied' })];
  await staff.call('pickUpStartup', on(startup));
  expect((await staff.attempt('setFeatured', on(startup, { featured: true }))).status).toBe(409);
  await staff.call('sendForApproval', on(startup, { version: 1 }));
  await staff.call('suspendStartup', on(startup, { reason: 'Misleading' }));
  await staff.call('restoreStartup', on(startup));

  expect(await logOf(staff)).toEqual([
    ['pick_up', null],
    ['restore_startup', null],
    ['send_for_approval', null],
    ['suspend_startup', 'Misleading'],
  ]);
});

test('a suspended person signs in to read the reason, and is let back in when it is lifted', async () => {
  const startup = await server.startup();
  const [staff, founder] = [await server.staff(), await server.founderOf(startup)];
  const investor = await server.investor();
  const message = await investor.call('messageStartup', on(startup, written('Buy my coins')));
  const body = { targetType: 'message', targetId: message.id, reason: 'spam' };
  await founder.call('fileReport', { body });
  const [report] = (await staff.call('listReports')).items;
  await staff.call('suspendReported', on(report, { reason: 'Spam' }));
  expect((await investor.attempt('getMe')).status).toBe(401);

  const { email, password } = investor;
  const { token, user } = await server.visitor.call('signIn', { body: { email, password } });
  expect(user).toMatchObject({ status: 'suspended', suspensionReason: 'Spam' });
  const returned = server.as(token);
  expect((await returned.attempt('discover')).body.code).toBe('suspended');

  const [suspension] = (await staff.call('listSuspensions')).items;
  await staff.call('liftSuspension', on(suspension));
  expect((await returned.attempt('discover')).status).toBe(200);
  expect(await logOf(staff)).toEqual([
    ['lift_suspension', null],
    ['suspend_user', 'Spam'],
  ]);
});

test('a startup whose last founder has left stays live, takes no messages, and is flagged', async () => {
  const startup = await server.startup();
  const [staff, investor] = [await server.staff(), await server.investor()];
  const [removed, last] = [await server.founderOf(startup), await server.founderOf(startup)];
  const hasFounders = async () =>
    (await staff.all('listReviews')).find(({ id }) => id === startup.id).hasFounders;

  await staff.call('removeFounder', { params: { id: startup.id, founderId: removed.id } });
  expect((await removed.attempt('getMe')).status).toBe(401);
  expect(await hasFounders()).toBe(true);

  await last.call('closeAccount', { body: { confirm: 'CLOSE' } });
  expect(await hasFounders()).toBe(false);
  expect((await investor.call('getStartup', on(startup))).status).toBe('live');
  const { body } = await investor.attempt('messageStartup', on(startup, written('Anyone there?')));
  expect(body.message).toBe(READ_ONLY_REASONS.no_founders);
});
