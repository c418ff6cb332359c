import { announcementTextSchema } from '@founder-video/contract';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { confirm, toast } from '@/store/overlay';
import { useDraft } from './useDraft';
import { useServerForm, type FormOf } from './useServerForm';

const EMPTY = { title: '', text: '' };
const NO_ATTEMPT = { words: '', clientId: '' };

export function useNewsForm(): FormOf<typeof announcementTextSchema> {
  const [draft, setDraft, clearDraft] = useDraft('product-news', EMPTY);
  // Sending the same words again after a lost answer must not notify everyone twice.
  const [attempt, setAttempt, clearAttempt] = useDraft('product-news:attempt', NO_ATTEMPT);

  const form = useServerForm({
    schema: announcementTextSchema,
    defaultValues: draft,
    async send(news) {
      const isSure = await confirm({
        title: 'Send this news?',
        message: 'Everyone who asked for product news is notified. It cannot be taken back.',
        confirmLabel: 'Send',
      });
      if (!isSure) return;
      const words = JSON.stringify(news);
      const clientId = attempt.words === words ? attempt.clientId : randomUUID();
      setAttempt({ words, clientId });
      const { id } = await api('announce', { body: { ...news, clientId } });
      clearDraft();
      clearAttempt();
      toast('Product news sent');
      router.replace(`/announcements/${id}`);
    },
  });

  const { watch } = form;
  useEffect(
    () => watch((typed) => setDraft({ ...EMPTY, ...typed })).unsubscribe,
    [watch, setDraft],
  );
  return form;
}
