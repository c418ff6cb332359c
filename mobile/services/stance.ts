import type { Interest } from '@founder-video/contract';
import { onlineManager } from '@tanstack/react-query';
import { toast } from '@/store/overlay';
import { useSession } from '@/store/session';
import { usePendingChanges, type PendingChange } from '@/store/stanceChanges';
import { applyChange, withNote, type StanceChange } from '@/utils/stance';
import { api } from './api';
import { isTemporary, messageOf } from './apiError';
import { enqueue, onDelivered, onRefused } from './outbox';
import { refreshRoute } from './routeCache';
import { markListsStale, recordStance, reviseCachedStance } from './stanceCache';

const FAILURES: Record<StanceChange['kind'], string> = {
  follow: "Couldn't follow",
  unfollow: "Couldn't unfollow",
  rate: "Couldn't save your rating of",
  clearRating: "Couldn't clear your rating of",
  signal: "Couldn't save your interest in",
  withdraw: "Couldn't withdraw your interest in",
  forgetInterest: "Couldn't remove your interest in",
};

function send(id: string, change: StanceChange): Promise<void> {
  const params = { id };
  const query = { at: change.at };
  switch (change.kind) {
    case 'follow':
      return api('follow', { params, query: { ...query, updatesSeenAt: change.updatesSeenAt } });
    case 'unfollow':
      return api('unfollow', { params });
    case 'rate':
      return api('rate', { params, query, body: { stars: change.stars } });
    case 'clearRating':
      return api('clearRating', { params });
    case 'signal':
      return api('signalInterest', { params, query, body: { level: change.level } });
    case 'withdraw':
      return api('withdrawInterest', { params, query });
    case 'forgetInterest':
      return api('withdrawInterest', { params, query: { forget: 'true' } });
  }
}

let changesMade = 0;

/** A call whose answer was lost may still have taken effect, so the server is asked what it holds. */
async function reconcile(row: Interest): Promise<void> {
  const [changesBefore, { token }] = [changesMade, useSession.getState()];
  const { mine } = await api('getStartup', { params: { id: row.id } });
  const isOvertaken = changesMade !== changesBefore || useSession.getState().token !== token;
  if (!isOvertaken) recordStance(row, (cached) => ({ ...cached, ...mine, note: cached.note }));
}

const pendingOn = (id: string) =>
  usePendingChanges.getState().pending.filter(({ row }) => row.id === id);

/** Sends a startup's changes one at a time, so that the server ends on the last tap. */
async function sendInOrder(entry: PendingChange): Promise<void> {
  const { row, change, madeAt } = entry;
  // Signing out drops the pending changes, and the next account must see nothing of them.
  const isWanted = () => pendingOn(row.id).includes(entry);
  let isInDoubt = false;
  try {
    await send(row.id, change);
    if (!isWanted()) return;
    recordStance(row, (cached) => applyChange(cached, change, madeAt));
    if (change.kind === 'follow' || change.kind === 'unfollow') void refreshRoute('getFeed');
  } catch (error) {
    if (!isWanted()) return;
    toast(`${FAILURES[change.kind]} ${row.startup.name}. ${messageOf(error)}`);
    markListsStale();
    isInDoubt = isTemporary(error) && onlineManager.isOnline();
  }
  usePendingChanges.setState(({ pending }) => ({
    pending: pending.filter((other) => other !== entry),
  }));
  const [next] = pendingOn(row.id);
  if (next) void sendInOrder(next);
  else if (isInDoubt) reconcile(row).catch(() => {});
}

/** Shows the change everywhere at once, and takes it back with a message if it cannot be saved. */
export function changeStance(row: Interest, change: StanceChange): void {
  changesMade += 1;
  const entry = { row, change, madeAt: new Date().toISOString() };
  usePendingChanges.setState(({ pending }) => ({ pending: [...pending, entry] }));
  if (pendingOn(row.id).length === 1) void sendInOrder(entry);
}

/** Typed text is never taken back: it waits in the outbox for as long as it has to. */
export function saveNote(row: Interest, text: string): void {
  const { id } = row;
  const now = new Date().toISOString();
  enqueue('saveNote', { params: { id }, body: { text } }, { replaces: `note:${id}` });
  recordStance(row, (cached) => withNote(cached, text, now));
}

onDelivered('saveNote', (_answer, { input, createdAt }) => {
  reviseCachedStance(input.params.id, (row) => withNote(row, input.body.text, createdAt));
  markListsStale();
  // It may have been fetched while the note was still waiting, and so lack the startup.
  void refreshRoute('listNoted');
});

// Its sheet, which offers Retry, may have been closed long ago.
onRefused('saveNote', (error) =>
  toast(`A note was not sent, and is kept on this phone. ${error.message}`),
);
