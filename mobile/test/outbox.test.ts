import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { discardEntry, enqueue, retryEntry, startOutbox } from '@/services/outbox';
import { queryClient } from '@/services/queryClient';
import { restoreSavedState } from '@/services/restoreSavedState';
import { signOut } from '@/services/signOut';
import { readDraft, saveDraft } from '@/store/drafts';
import { useOutboxStore } from '@/store/outbox';
import { useSession } from '@/store/session';
import { killApp, phone, saveSignIn, server } from './support/app';

const MESSAGES = 'POST .*/messages';
const entries = () => useOutboxStore.getState().entries;
const until = (check, timeout = 30_000) => waitFor(check, { timeout, interval: 10 });
const drained = () => until(() => expect(entries().length).toBe(0), 150_000);

let startup;
let investor;
let stop;

beforeAll(async () => {
  startup = await server.startup();
  await server.founderOf(startup);
  queryClient.mount();
});

beforeEach(async () => {
  investor = await server.investor();
  await launch(investor);
});

afterEach(() => stop());

/** Starts the outbox as a launch does, from what the phone has saved. */
async function launch(person?) {
  stop?.();
  killApp();
  if (person) await saveSignIn(person);
  await restoreSavedState();
  stop = startOutbox(useSession.getState().user.id);
}

const send = (text) =>
  enqueue('messageStartup', { params: { id: startup.id }, body: { clientId: randomUUID(), text } });

async function received(person = investor) {
  const rows = await server.sql(`select m.text from messages m
    join conversations c on c.id = m.conversation_id
    where c.investor_id = '${person.id}' order by m.position`);
  return rows.map((row) => row.text);
}

test('500 sends arrive once each and in order, through lost answers and a killed app', async () => {
  await server.addFault({ fault: 'drop-answer', match: MESSAGES, probability: 0.08, seed: 1 });
  await server.addFault({ fault: 'drop-connection', match: MESSAGES, probability: 0.08, seed: 2 });
  await server.addFault({ fault: 503, match: MESSAGES, probability: 0.03, seed: 3 });
  const texts = Array.from({ length: 500 }, (_, n) => `Message ${n}`);

  for (let first = 0; first < texts.length; first += 100) {
    texts.slice(first, first + 100).forEach(send);
    await until(() => expect(entries().length).toBeLessThan(50), 60_000);
    await launch();
    expect(entries().length).toBeGreaterThan(0);
  }
  await drained();

  expect(await received()).toEqual(texts);
});

test('a send is on the disk before its first try, and waits out airplane mode', async () => {
  phone.setOnline(false);
  send('From the plane');
  expect(phone.disk.get('outbox')).toContain('From the plane');
  await launch();
  expect(await received()).toEqual([]);

  phone.setOnline(true);
  await drained();
  expect(await received()).toEqual(['From the plane']);
});

test('a refusal keeps the text and its reason, holds up nothing, and can be retried', async () => {
  await server.addFault({ fault: 403, match: MESSAGES, times: 2 });
  ['Retried', 'Discarded', 'Accepted'].forEach(send);
  await until(() => expect(entries().length).toBe(2));
  const [retried, discarded] = entries();
  expect(retried.refusal).toBe("You can't message this person.");
  expect(retried.input.body.text).toBe('Retried');

  discardEntry(discarded.id);
  retryEntry(retried.id);
  await drained();
  expect(await received()).toEqual(['Accepted', 'Retried']);
});

test('a newer note replaces one that is waiting', async () => {
  phone.setOnline(false);
  const params = { id: startup.id };
  for (const text of ['A', 'An', 'An idea']) {
    enqueue('saveNote', { params, body: { text } }, { replaces: `note:${startup.id}` });
  }
  expect(entries().length).toBe(1);

  phone.setOnline(true);
  await drained();
  expect((await investor.call('getStartup', { params })).mine.note).toBe('An idea');
});

test('after a 401 the outbox waits for the same account, and no other sends it', async () => {
  await server.addFault({ fault: 401, match: MESSAGES, times: 1 });
  send('Mine');
  await until(() => expect(useSession.getState().user).toBeNull());

  const other = await server.investor();
  await launch(other);
  send('Theirs');
  await until(() => expect(entries().length).toBe(1));
  expect(await received(other)).toEqual(['Theirs']);

  await launch(investor);
  await drained();
  expect(await received()).toEqual(['Mine']);
});

test.each([true, false])('signing out with keepUnsent %s', async (keepUnsent) => {
  phone.setOnline(false);
  send('Unsent');
  saveDraft(investor.id, 'thread', 'Half a thought');
  await signOut({ keepUnsent });

  await launch(investor);
  expect(entries().length).toBe(keepUnsent ? 1 : 0);
  expect(readDraft(investor.id, 'thread')).toBe(keepUnsent ? 'Half a thought' : undefined);
});

/** Skips the wait before the next try, as a return to the app does. */
function hurry() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}
const hurriedUntil = (check) => until(() => (hurry(), check()));

test('an entry that breaks the server twelve times is Not sent, and the next one goes', async () => {
  await server.addFault({ fault: 500, match: MESSAGES, times: 12 });
  ['Breaks it', 'Behind it'].forEach(send);
  await hurriedUntil(() => expect(entries().length).toBe(1));
  expect(entries()).toMatchObject([{ refusal: 'Something went wrong on our side. Try again.' }]);
  expect(await received()).toEqual(['Behind it']);

  await server.addFault({ fault: 500, match: MESSAGES, times: 11 });
  retryEntry(entries()[0].id);
  await hurriedUntil(() => expect(entries().length).toBe(0));
  expect(await received()).toEqual(['Behind it', 'Breaks it']);
});

test('an outage, however long, refuses nothing', async () => {
  await server.addFault({ fault: 503, match: MESSAGES, times: 20 });
  send('Patient');
  await hurriedUntil(() => expect(entries().length).toBe(0));
  expect(await received()).toEqual(['Patient']);
});
