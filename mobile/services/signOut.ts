import { discardDrafts } from '@/store/drafts';
import { changeOutbox } from '@/store/outbox';
import { endSession, useSession } from '@/store/session';
import { api } from './api';

/** Signs out at once, offline too. `keepUnsent` holds the outbox and drafts for the same account. */
export async function signOut({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  // If the server is out of reach, its record of a token that no device holds simply expires.
  api('signOut').catch(() => {});
  const ending = endSession();
  if (!keepUnsent) {
    changeOutbox((entries) => entries.filter((entry) => entry.accountId !== user.id));
    discardDrafts(user.id);
  }
  await ending;
}
