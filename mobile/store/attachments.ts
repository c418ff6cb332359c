import type { MediaItem, MediaType, UploadProgress } from '@founder-video/contract';
import { create } from 'zustand';
import { readDraft, saveDraft, useDraftStore } from './drafts';

/** A picked file. It is saved with the account's drafts, and lives and goes with them. */
export interface Attachment {
  /** The name of its kept file. */
  key: string;
  /** The draft that it belongs to. */
  draftKey: string;
  type: MediaType;
  size: number;
  uploadId?: string;
}

export type UploadStatus =
  UploadProgress | { phase: 'ready'; media: MediaItem } | { phase: 'failed'; reason: string };

export const ATTACHMENTS_DRAFT = 'attachments';

/** By attachment key. It is not saved: after a restart the server says how far each one came. */
export const useUploadStatuses = create<Record<string, UploadStatus | undefined>>(() => ({}));

export function attachmentsOf(accountId: string): Attachment[] {
  return readDraft<Attachment[]>(accountId, ATTACHMENTS_DRAFT) ?? [];
}

export function attachmentsOfEveryAccount(): Attachment[] {
  return Object.keys(useDraftStore.getState().byAccount).flatMap(attachmentsOf);
}

export function changeAttachments(
  accountId: string,
  change: (attachments: Attachment[]) => Attachment[],
): void {
  const changed = change(attachmentsOf(accountId));
  saveDraft(accountId, ATTACHMENTS_DRAFT, changed.length > 0 ? changed : undefined);
}
