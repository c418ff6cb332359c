import { runUpload, type UploadTransport } from '@founder-video/contract';
import {
  changeAttachments,
  useUploadStatuses,
  type Attachment,
  type UploadStatus,
} from '@/store/attachments';
import { onSessionEnd } from '@/store/session';
import { api } from './api';
import { ApiError } from './apiError';
import { withPartForm } from './keptFiles';
import { onChanceToReconnect } from './network';

/** A part takes this long at about 100 kbit/s. */
const PART_TIMEOUT_MS = 180_000;

const running = new Map<string, AbortController>();
let partInFlight: Promise<unknown> = Promise.resolve();

/** However many files there are, one part is in memory and on the link at a time. */
function inTurn(send: () => Promise<void>): Promise<void> {
  const turn = partInFlight.then(send);
  partInFlight = turn.catch(() => {});
  return turn;
}

function sleepOrReconnect(milliseconds: number): Promise<void> {
  return new Promise((resolve) => {
    const wake = () => {
      clearTimeout(timer);
      stopListening();
      resolve();
    };
    const timer = setTimeout(wake, milliseconds);
    const stopListening = onChanceToReconnect(wake);
  });
}

function transportFor({ key, type, size }: Attachment, signal: AbortSignal): UploadTransport {
  return {
    create: () => api('createUpload', { body: { type, size } }, { signal }),
    get: (id) => api('getUpload', { params: { id } }, { signal }),
    complete: (id) => api('completeUpload', { params: { id } }, { signal }),
    sendPart: (id, part, onProgress) =>
      inTurn(() =>
        withPartForm(key, part, (form) =>
          api(
            'sendUploadPart',
            { params: { id, n: part.n } },
            {
              form,
              signal,
              timeoutMs: PART_TIMEOUT_MS,
              onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
            },
          ),
        ).catch((error: unknown) => {
          if (error instanceof ApiError) throw error;
          throw new Error("This file can't be read any more. Remove it and add it again.");
        }),
      ),
  };
}

/** Uploads an attachment, or carries on with it, whichever screen is open. */
export function startUpload(accountId: string, attachment: Attachment): void {
  const { key, size, uploadId } = attachment;
  if (running.has(key)) return;
  const controller = new AbortController();
  const { signal } = controller;
  running.set(key, controller);

  const show = (status: UploadStatus) => {
    if (!signal.aborted) useUploadStatuses.setState({ [key]: status });
  };
  void runUpload({
    id: uploadId,
    size,
    signal,
    transport: transportFor(attachment, signal),
    wait: sleepOrReconnect,
    onProgress: show,
    onCreated: (id) =>
      changeAttachments(accountId, (all) =>
        all.map((other) => (other.key === key ? { ...other, uploadId: id } : other)),
      ),
  })
    .then((media) => show({ phase: 'ready', media }))
    .catch((error: Error) => show({ phase: 'failed', reason: error.message }))
    .finally(() => running.get(key) === controller && running.delete(key));
}

export function stopUpload(key: string): void {
  running.get(key)?.abort();
  running.delete(key);
  useUploadStatuses.setState(({ [key]: _stopped, ...others }) => others, true);
}

onSessionEnd(() =>
  [...running.keys(), ...Object.keys(useUploadStatuses.getState())].forEach(stopUpload),
);
