import { create } from 'zustand';
import { onSessionEnd } from './session';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Action {
  label: string;
  onPress: () => void;
}

export interface PendingQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

interface OverlayState {
  question: PendingQuestion | null;
  toast: { id: number; message: string; action?: Action } | null;
  /** Sheets on screen, topmost last. The topmost shows the question and the toast. */
  sheets: string[];
}

export const useOverlay = create<OverlayState>(() => ({ question: null, toast: null, sheets: [] }));

/** Asks before something hard to undo. Dismissing the question answers no. */
export function confirm(question: Question): Promise<boolean> {
  useOverlay.getState().question?.resolve(false);
  return new Promise((resolve) => useOverlay.setState({ question: { ...question, resolve } }));
}

let toastCount = 0;

export function toast(message: string, action?: Action): void {
  useOverlay.setState({ toast: { id: ++toastCount, message, action } });
}

export function dismissToast(): void {
  useOverlay.setState({ toast: null });
}

export function dismissQuestion(): void {
  useOverlay.setState({ question: null });
}

export function addSheet(id: string): void {
  useOverlay.setState(({ sheets }) => ({
    sheets: [...sheets.filter((other) => other !== id), id],
  }));
}

export function removeSheet(id: string): void {
  useOverlay.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== id) }));
}

// Whoever holds the phone next must neither read them nor answer for the account that has gone.
onSessionEnd(() => {
  useOverlay.getState().question?.resolve(false);
  useOverlay.setState({ question: null, toast: null });
});
