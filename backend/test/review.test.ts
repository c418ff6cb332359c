import { expect, test } from 'bun:test';
import { sampleProfile } from './stand-in/factories';
import { useServer } from './support/server';

const server = useServer();
const on = (id, body?) => ({ params: { id }, body });

async function underReview(status) {
  const startup = await server.startup({ status });
  const [staff, founder] = [await server.staff(), await server.founderOf(startup)];
  const send = async (version) => {
    await staff.call('sendForApproval', on(startup.id, { version }));
    return (await founder.call('getOwnStartup')).revision.id;
  };
  return { id: startup.id, staff, founder, send, investor: await server.investor() };
}

test('a live profile shows the approved version until its latest revision is approved', async () => {
  const { id, staff, founder, send, investor } = await underReview('live');
  const older = await send(1);
  await staff.call('saveDraft', on(id, { version: 1, content: sampleProfile('Renamed') }));
  const latest = await send(2);
  expect((await founder.attempt('approveRevision', on(older))).status).toBe(409);
  expect((await investor.call('getStartup', on(id))).name).toBe('Fictional Works');
  await founder.call('approveRevision', on(latest));
  expect((await investor.call('getStartup', on(id))).name).toBe('Renamed');
});

test('of two decisions at once, one stands', async () => {
  const { founder, send } = await underReview('in_review');
  const revision = await send(1);
  const answers = await Promise.all([
    founder.attempt('approveRevision', on(revision)),
    founder.attempt('requestChanges', on(revision, { note: 'Not yet' })),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('restoring never skips approval, and open threads hear of the suspension', async () => {
  const { id, staff, founder, send, investor } = await underReview('in_review');
  await send(1);
  const socket = await founder.listen();
  await staff.call('suspendStartup', on(id, { reason: 'Misleading' }));
  const conversationId = (await founder.call('getTeamChat')).id;
  expect(await socket.next('conversation:changed')).toEqual({ conversationId });
  await staff.call('restoreStartup', on(id));
  expect((await founder.call('getOwnStartup')).status).toBe('in_review');
  expect((await investor.attempt('getStartup', on(id))).status).toBe(404);
});

test('its founders, and nobody else, hear of each step of a review', async () => {
  const { id, staff, founder, send, investor } = await underReview('in_review');
  const rival = await server.founderOf(await server.startup());
  const [socket, ...others] = await Promise.all([founder, rival, investor].map((p) => p.listen()));
  await founder.call('approveRevision', on(await send(1)));
  await staff.call('suspendStartup', on(id, { reason: 'Misleading' }));
  await staff.call('restoreStartup', on(id));
  await socket.next('startup:changed', 4);
  expect(others.flatMap(({ events }) => events)).toEqual([]);
});
