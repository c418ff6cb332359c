import type { MediaType } from '@founder-video/contract';
import { useEffect, useState } from 'react';
import {
  pickAttachments,
  releaseAttachment,
  removeAttachment,
  resumeUploads,
  uploadAgain,
} from '@/services/attachments';
import { uriOfKeptFile } from '@/services/keptFiles';
import type { PickSource } from '@/services/mediaPicker';
import {
  ATTACHMENTS_DRAFT,
  useUploadStatuses,
  type Attachment,
  type UploadStatus,
} from '@/store/attachments';
import { useUser } from '@/store/session';
import { useDraft } from './useDraft';

export interface AttachmentItem extends Attachment {
  status: UploadStatus;
}

export interface Attachments {
  items: AttachmentItem[];
  /** True from opening the picker until its files have been resized and kept. */
  isAdding: boolean;
  /** Why some of the files last picked were left out. */
  refusals: string[];
  /** The source that the system refused access to, until `dismissDenial`. */
  denied: PickSource | undefined;
  dismissDenial: () => void;
  add: (source: PickSource, types: MediaType[]) => Promise<void>;
  remove: (item: Attachment) => void;
  retry: (item: Attachment) => void;
  /** For an item that the server has attached to something. */
  release: (item: Attachment) => void;
  recheck: () => void;
}

const NONE: Attachment[] = [];
const STARTING: UploadStatus = { phase: 'uploading', fraction: 0 };

/** The photos and videos of one draft, at most `limit`, with their uploads. */
export function useAttachments(draftKey: string, limit: number): Attachments {
  const accountId = useUser().id;
  const [saved] = useDraft(ATTACHMENTS_DRAFT, NONE);
  const statuses = useUploadStatuses();
  const [isAdding, setIsAdding] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [denied, setDenied] = useState<PickSource>();

  useEffect(() => resumeUploads(accountId), [accountId]);

  const items = saved
    .filter((attachment) => attachment.draftKey === draftKey)
    .map((attachment) => ({ ...attachment, status: statuses[attachment.key] ?? STARTING }));

  async function add(source: PickSource, types: MediaType[]) {
    setRefusals([]);
    setIsAdding(true);
    try {
      const request = { source, types, limit: limit - items.length };
      const outcome = await pickAttachments(accountId, draftKey, request);
      if (outcome === 'denied') setDenied(source);
      else setRefusals(outcome);
    } catch {
      setRefusals([
        source === 'camera'
          ? "The camera couldn't be used. Choose from your library instead."
          : "That couldn't be opened. Choose a photo or a video.",
      ]);
    } finally {
      setIsAdding(false);
    }
  }

  return {
    items,
    isAdding,
    refusals,
    denied,
    dismissDenial: () => setDenied(undefined),
    add,
    remove: (item) => removeAttachment(accountId, item),
    retry: (item) => uploadAgain(accountId, item),
    release: (item) => releaseAttachment(accountId, item),
    recheck: () => resumeUploads(accountId),
  };
}

/** Where a picked photo can be shown from before the server has it. */
export function useLocalPhoto({ key, type }: Attachment): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (type === 'photo') uriOfKeptFile(key).then(setUri, () => {});
  }, [key, type]);
  return uri;
}
