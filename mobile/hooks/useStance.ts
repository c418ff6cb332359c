import type { Interest } from '@founder-video/contract';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { changeStance } from '@/services/stance';
import { usePendingChanges, withPending } from '@/store/stanceChanges';
import { interestOf, withNote, type StanceChange, type StanceSubject } from '@/utils/stance';
import { useOutbox } from './useOutbox';

export interface StanceControl {
  /** What the person holds on the startup, with changes that are still on their way. */
  stance: Interest;
  change: (change: StanceChange) => void;
}

export function useStance(subject: StanceSubject): StanceControl {
  const { id } = subject;
  const pending = usePendingChanges(
    useShallow((state) => state.pending.filter(({ row }) => row.id === id)),
  );
  const unsentNote = useOutbox('saveNote').find(({ input }) => input.params.id === id);

  const stance = useMemo(() => {
    const row = withPending(interestOf(subject), pending);
    return unsentNote ? withNote(row, unsentNote.input.body.text, unsentNote.createdAt) : row;
  }, [subject, pending, unsentNote]);

  const change = useCallback(
    (next: StanceChange) => changeStance(interestOf(subject), next),
    [subject],
  );
  return { stance, change };
}
