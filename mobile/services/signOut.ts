import { discardDrafts } from '@/store/drafts';
import { noteSignInEnded, useEndedSignIns } from '@/store/endedSignIns';
import { changeOutbox } from '@/store/outbox';
import { endSession, useSession } from '@/store/session';
import { api } from './api';
import { onChanceToReconnect } from './network';

export function discardUnsent(accountId: string): void {
  changeOutbox((entries) => entries.filter((entry) => entry.accountId !== accountId));
  discardDrafts(accountId);
}

/** Signs out at once, offline too. `keepUnsent` holds the outbox and drafts for the same account. */
export async function signOut({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
  const { user, token } = useSession.getState();
  if (!user) return;
  const ending = endSession();
  if (!keepUnsent) discardUnsent(user.id);
  noteSignInEnded(token);
  await ending;
}

function reportEndedSignIns(): void {
  const [sid] = useEndedSignIns.getState().sids;
  if (!sid) return;
  api('endSignIn', { body: { sid } }).then(
    () => useEndedSignIns.setState(({ sids }) => ({ sids: sids.filter((other) => other !== sid) })),
    // It waits for the next contact.
    () => {},
  );
}

/** Has the server end what this phone signed out of, until the returned function is called. */
export function startReportingSignOuts(): () => void {
  const stops = [
    useEndedSignIns.subscribe(reportEndedSignIns),
    onChanceToReconnect(reportEndedSignIns),
  ];
  reportEndedSignIns();
  return () => stops.forEach((stop) => stop());
}
