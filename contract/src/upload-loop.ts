import type { MediaItem, Upload } from './media';

/** The bytes from `start` up to, but not including, `end`. */
export interface UploadPart {
  n: number;
  start: number;
  end: number;
}

/**
 * The four calls of an upload, made however the client makes calls. A failed call throws an error
 * whose `status` is the HTTP status, or null when the server could not be reached.
 */
export interface UploadTransport {
  create(): Promise<Upload>;
  get(id: string): Promise<Upload>;
  sendPart(id: string, part: UploadPart, onProgress: (fraction: number) => void): Promise<unknown>;
  complete(id: string): Promise<Upload>;
}

export interface UploadProgress {
  phase: 'uploading' | 'paused' | 'processing';
  /** The share of the file that has been sent, from 0 to 1. */
  fraction: number;
  /** Why it is paused, fit to show. */
  reason?: string;
}

export interface UploadRun {
  size: number;
  transport: UploadTransport;
  /** The upload to carry on with, as `onCreated` gave it. */
  id?: string;
  onCreated?: (id: string) => unknown;
  onProgress?: (progress: UploadProgress) => void;
  /** Sleeps between polls and retries. A client that knows it is offline can sleep longer. */
  wait?: (milliseconds: number) => Promise<unknown>;
  signal?: { readonly aborted: boolean };
}

declare function setTimeout(callback: () => void, milliseconds: number): unknown;

const sleep = (milliseconds: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, milliseconds));

const statusOfError = (error: unknown) => (error as { status?: number | null }).status;

const isTemporary = (status: number | null | undefined) =>
  status === null || status === 408 || status === 429 || (status ?? 0) >= 500;

/**
 * Sends a file one part at a time and waits until it is processed. It outlasts any outage, asking
 * the server afterwards which parts it has, and throws only when the file is refused or on abort.
 */
export async function runUpload(run: UploadRun): Promise<MediaItem> {
  const { size, transport, wait = sleep } = run;
  let id = run.id;
  let fraction = 0;
  let failures = 0;
  let polls = 0;

  const throwIfAborted = () => {
    if (run.signal?.aborted) throw new Error('The upload was cancelled.');
  };
  const report = (phase: UploadProgress['phase'], sentBytes: number) => {
    fraction = sentBytes / size;
    run.onProgress?.({ phase, fraction });
  };

  async function sendMissingParts({ id, partSize, receivedParts }: Upload): Promise<void> {
    const missing = partsOf(size, partSize).filter(({ n }) => !receivedParts.includes(n));
    let sent = missing.reduce((left, { start, end }) => left - (end - start), size);
    for (const part of missing) {
      throwIfAborted();
      const length = part.end - part.start;
      report('uploading', sent);
      await transport.sendPart(id, part, (share) => report('uploading', sent + share * length));
      sent += length;
      failures = 0;
    }
  }

  for (;;) {
    throwIfAborted();
    try {
      let upload = id ? await transport.get(id) : await transport.create();
      if (!id) await run.onCreated?.(upload.id);
      id = upload.id;
      if (upload.state === 'uploading') {
        await sendMissingParts(upload);
        upload = await transport.complete(upload.id);
      }
      if (upload.media) return upload.media;
      if (upload.error) throw new Error(upload.error);
      report('processing', size);
      await wait(Math.min(250 * ++polls, 2000));
    } catch (error) {
      throwIfAborted();
      const status = statusOfError(error);
      // The server sweeps an upload that was left for days; the file is still here.
      const wasSwept = status === 404 && id !== undefined && id === run.id;
      if (wasSwept) id = undefined;
      else if (isTemporary(status)) {
        run.onProgress?.({ phase: 'paused', fraction, reason: (error as Error).message });
        await wait(Math.min(500 * 2 ** failures++, 10_000));
      } else throw error;
    }
  }
}

function partsOf(size: number, partSize: number): UploadPart[] {
  return Array.from({ length: Math.ceil(size / partSize) }, (_, n) => ({
    n,
    start: n * partSize,
    end: Math.min(size, (n + 1) * partSize),
  }));
}
