import { routes } from '@founder-video/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';
import { messageOf } from '@/services/apiError';
import { patchRoute } from '@/services/routeCache';
import { saveJsonFile } from '@/services/saveFile';
import { discardUnsent, signOut } from '@/services/signOut';
import { confirm, toast } from '@/store/overlay';
import { endSession, setUser, useUser } from '@/store/session';
import { useHasUnsent } from './useOutbox';
import { useServerForm, type FormOf } from './useServerForm';

const EXPORT_TIMEOUT_MS = 60_000;

export async function saveDisplayName(displayName: string): Promise<void> {
  const me = await api('updateMe', { body: { displayName } });
  patchRoute('getMe', {}, () => me);
  setUser(me);
}

export function useDisplayNameForm(onSaved: () => void): FormOf<typeof routes.updateMe.body> {
  return useServerForm({
    schema: routes.updateMe.body,
    defaultValues: { displayName: useUser().displayName },
    async send({ displayName }) {
      await saveDisplayName(displayName);
      onSaved();
    },
  });
}

export function useCloseAccountForm(): FormOf<typeof routes.closeAccount.body> {
  const { id } = useUser();
  return useServerForm({
    schema: routes.closeAccount.body,
    defaultValues: { confirm: '' },
    async send(body) {
      await api('closeAccount', { body });
      // The socket may have told of the closure first, and a lost sign-in keeps what is unsent.
      discardUnsent(id);
      await endSession();
      toast('Your account is closed.');
    },
  });
}

export function useDataDownload(): { download: () => void; isDownloading: boolean } {
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const data = await api('exportData', undefined, { timeoutMs: EXPORT_TIMEOUT_MS });
      await saveJsonFile('founder-video-data.json', JSON.stringify(data, null, 2));
    },
    onError: (error) => toast(messageOf(error), { label: 'Retry', onPress: () => mutate() }),
  });
  return { download: () => mutate(), isDownloading: isPending };
}

/** Signs out after a question, which warns of anything that would be lost. */
export function useSignOut(): () => void {
  const hasUnsent = useHasUnsent();
  return async () => {
    const confirmed = await confirm({
      title: 'Sign out?',
      message: hasUnsent
        ? 'You have drafts or things that are not sent yet. Signing out discards them.'
        : 'Your passcode and saved content are removed from this device.',
      confirmLabel: hasUnsent ? 'Discard and sign out' : 'Sign out',
      danger: hasUnsent,
    });
    if (confirmed) await signOut({ keepUnsent: false });
  };
}
