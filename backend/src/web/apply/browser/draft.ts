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
  attempt?: { contents: string; clientId: string };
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

/** The same for a retry, so that it arrives once, and new after an edit, so that none is dropped. */
export function clientIdOfDraft(): string {
  const contents = JSON.stringify([draft.texts, draft.lists, draft.video?.size]);
  if (draft.attempt?.contents !== contents) draft.attempt = { contents, clientId: randomId() };
  saveDraft();
  return draft.attempt.clientId;
}

export const forgetDraft = (): void => withStorage((storage) => storage.removeItem(KEY));
