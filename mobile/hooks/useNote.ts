import { LIMITS, textLength } from '@founder-video/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { OutboxEntry } from '@/services/outbox';
import { saveNote } from '@/services/stance';
import { useSession } from '@/store/session';
import { interestOf, type StanceSubject } from '@/utils/stance';
import { useDraft } from './useDraft';
import { useOutbox } from './useOutbox';
import { useStance } from './useStance';

const PAUSE_MS = 500;
const LONGEST_WAIT_MS = 3000;

export interface Note {
  text: string;
  setText: (text: string) => void;
  status: 'untouched' | 'tooLong' | 'saving' | 'saved';
  unsent: OutboxEntry | undefined;
}

const fits = (text: string) => textLength(text) <= LIMITS.note;

/**
 * A note that saves as it is typed. Each keystroke is kept as a draft, which moves to the outbox
 * at the next pause. The component that uses it must be keyed by the startup.
 */
export function useNote(subject: StanceSubject): Note {
  const { stance } = useStance(subject);
  const unsent = useOutbox('saveNote').find(({ input }) => input.params.id === subject.id);
  const [draft, setDraft, clearDraft] = useDraft<string | null>(`note:${subject.id}`, null);
  // The saved note is trimmed, which would eat the space that was just typed.
  const [typed, setTyped] = useState(draft);

  const saveSoon = useDebouncedCallback(
    (text: string) => {
      // After a lost sign-in the draft waits for its account to return.
      if (!fits(text) || !useSession.getState().user) return;
      saveNote(interestOf(subject), text);
      clearDraft();
    },
    PAUSE_MS,
    { maxWait: LONGEST_WAIT_MS },
  );

  const resumeDraft = useEffectEvent(() => draft !== null && saveSoon(draft));
  useEffect(() => {
    resumeDraft();
    return () => void saveSoon.flush();
  }, [saveSoon]);

  function setText(text: string) {
    setTyped(text);
    setDraft(text);
    saveSoon(text);
  }

  const text = typed ?? stance.note;
  const settled = typed === null ? 'untouched' : 'saved';
  const status = !fits(text) ? 'tooLong' : draft !== null || unsent ? 'saving' : settled;
  return { text, setText, status, unsent };
}
