export type Row = Record<string, string>;

export interface VideoDraft {
  id: string;
  name: string;
  size: number;
  lastModified: number;
}

interface Draft {
  version: 1;
  texts: Row;
  lists: Record<string, Row[]>;
  video?: VideoDraft;
  /** From the first try to send it, which may have arrived even if no answer came. */
  attempt?: { clientId: string; videoId?: string };
}

const KEY = 'application';

// A browser that refuses storage must still be able to apply.
function withStorage<Result>(use: (storage: Storage) => Result): Result | undefined {
  try {
    return use(localStorage);
  } catch {
    return undefined;
  }
}

export const draft: Draft = withStorage((storage) => JSON.parse(storage.getItem(KEY) ?? '')) ?? {
  version: 1,
  texts: {},
  lists: {},
};

export const saveDraft = (): void =>
  withStorage((storage) => storage.setItem(KEY, JSON.stringify(draft)));

// `crypto.randomUUID` is missing on a plain HTTP address, such as a demo opened from a phone.
const randomId = () =>
  '00000000-0000-4000-8000-000000000000'.replaceAll('0', () =>
    (crypto.getRandomValues(new Uint8Array(1))[0]! % 16).toString(16),
  );

/** Every try has the same id, so a later one corrects an earlier one that did arrive. */
export function noteAttempt(): string {
  draft.attempt = { clientId: draft.attempt?.clientId ?? randomId(), videoId: draft.video?.id };
  saveDraft();
  return draft.attempt.clientId;
}

export function forgetAttempt(): void {
  draft.attempt = undefined;
  saveDraft();
}

export const forgetDraft = (): void => withStorage((storage) => storage.removeItem(KEY));
