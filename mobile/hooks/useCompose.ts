import { LIMITS, updateTextSchema, type Update } from '@founder-video/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { messageOf } from '@/services/apiError';
import { prependPagedItem } from '@/services/routeCache';
import { useAttachments, type AttachmentItem, type Attachments } from './useAttachments';
import { useDraft } from './useDraft';
import { useRouteMutation } from './useRouteQuery';

const DRAFT_KEY = 'compose';
const EARLIER_VERSION =
  'An earlier try did go through, so that version is published. Your later changes are still here.';

export interface Compose {
  text: string;
  setText: (text: string) => void;
  textError: string | undefined;
  attachments: Attachments;
  hasDraft: boolean;
  /** What has to happen before the update can be published. */
  waitingFor: string | undefined;
  /** Why the last try did not publish the draft. */
  problem: string | undefined;
  isPublishing: boolean;
  /** True when the draft was published, and is gone. */
  publish: () => Promise<boolean>;
  discard: () => void;
}

function whatIsAwaited({ items, isAdding }: Attachments): string | undefined {
  if (isAdding) return 'Adding your files…';
  if (items.some(({ status }) => status.phase === 'failed')) {
    return 'Retry or remove the files that failed.';
  }
  const ready = items.filter(({ status }) => status.phase === 'ready').length;
  if (ready < items.length)
    return `You can publish when all are ready: ${ready} of ${items.length}.`;
}

const uploadIdOf = ({ status }: AttachmentItem) =>
  status.phase === 'ready' ? status.media.id : '';

/** A founder's next update. Its text and files stay on the phone until it is published. */
export function useCompose(): Compose {
  const [text, setText] = useDraft(DRAFT_KEY, '');
  // Kept from the first try, so that a try whose answer was lost is not published twice.
  const [savedClientId, setClientId] = useDraft(`${DRAFT_KEY}:client-id`, '');
  const attachments = useAttachments(DRAFT_KEY, LIMITS.updateMedia);
  const post = useRouteMutation('postUpdate');
  const [hasTried, setHasTried] = useState(false);
  const [problem, setProblem] = useState<string>();
  const parsed = updateTextSchema.safeParse(text);

  function clearPublished(update: Update): boolean {
    const isPublished = (item: AttachmentItem) =>
      update.media.some(({ id }) => id === uploadIdOf(item));
    const isWhole = update.text === parsed.data && attachments.items.every(isPublished);
    attachments.items.filter(isPublished).forEach(attachments.release);
    setClientId('');
    if (isWhole) setText('');
    else setProblem(EARLIER_VERSION);
    setHasTried(false);
    return isWhole;
  }

  async function publish(): Promise<boolean> {
    setHasTried(true);
    setProblem(undefined);
    if (!parsed.success) return false;
    const clientId = savedClientId || randomUUID();
    setClientId(clientId);
    try {
      const uploadIds = attachments.items.map(uploadIdOf);
      const update = await post.mutateAsync({ body: { clientId, text, uploadIds } });
      prependPagedItem('listStartupUpdates', { params: { id: update.startup.id } }, update);
      return clearPublished(update);
    } catch (error) {
      setProblem(messageOf(error));
      // An upload that the server has swept meanwhile is sent again.
      attachments.recheck();
      return false;
    }
  }

  function discard() {
    attachments.items.forEach(attachments.remove);
    setText('');
    setClientId('');
    setHasTried(false);
    setProblem(undefined);
  }

  return {
    text,
    setText,
    textError: hasTried ? parsed.error?.issues[0]?.message : undefined,
    attachments,
    hasDraft: text !== '' || attachments.items.length > 0,
    waitingFor: whatIsAwaited(attachments),
    problem,
    isPublishing: post.isPending,
    publish,
    discard,
  };
}
