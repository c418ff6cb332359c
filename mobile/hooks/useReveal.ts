import { LIMITS, requiredText } from '@founder-video/contract';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { api } from '@/services/api';
import { messageOf } from '@/services/apiError';
import { refreshConversation, showThread } from '@/services/conversationCache';
import { toast } from '@/store/overlay';
import { useUser } from '@/store/session';
import { saveDisplayName } from './useAccount';
import { useServerForm, type FormOf } from './useServerForm';

/** Never queued and never shown ahead of the answer: the screen must say what founders really see. */
async function setNameRevealed(id: string, nameRevealed: boolean): Promise<void> {
  try {
    showThread(await api('setNameRevealed', { params: { id }, body: { nameRevealed } }));
  } catch (error) {
    // It may have been only the answer that was lost.
    refreshConversation(id);
    throw error;
  }
}

const revealSchema = z.object({ displayName: requiredText('Your name', LIMITS.displayName) });

export function useRevealForm(id: string, onRevealed: () => void): FormOf<typeof revealSchema> {
  return useServerForm({
    schema: revealSchema,
    defaultValues: { displayName: useUser().displayName },
    async send({ displayName }) {
      // Saved even if it looks unchanged, so that the name on this sheet is the one revealed.
      await saveDisplayName(displayName);
      await setNameRevealed(id, true);
      onRevealed();
    },
  });
}

export function useHideName(): { hide: (id: string) => void; isHiding: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: (id: string) => setNameRevealed(id, false),
    onError: (error) => toast(`Founders may still see your name. ${messageOf(error)}`),
  });
  return { hide: mutate, isHiding: isPending };
}
