import {
  runUpload,
  uploadSizeSchema,
  VIDEO_LIMITS,
  type UploadProgress,
  type UploadTransport,
} from '@founder-video/contract';
import { call } from './call';
import { draft, saveDraft, type VideoDraft } from './draft';
import { byId } from './fields';

const LIMITS_HINT = `Up to ${VIDEO_LIMITS}. Portrait fills the screen.`;

/** `readyId` once the server has processed the video; until then, `problem` says what is lacking. */
export const video: { readyId?: string; problem?: string; refusal?: string } = {};

let running = new AbortController();
let onChange = () => {};

function show(name: string, status: string, { fraction = NaN, poster = '' } = {}): void {
  byId('video-name').textContent = name;
  byId('video-status').textContent = status;
  const progress = byId<HTMLProgressElement>('video-progress');
  progress.hidden = Number.isNaN(fraction);
  progress.value = fraction || 0;
  const image = byId<HTMLImageElement>('video-poster');
  image.hidden = !poster;
  if (poster) image.src = poster;
}

function become(state: typeof video): void {
  Object.assign(video, { readyId: undefined, problem: undefined, refusal: undefined }, state);
  byId('pitchUploadId').textContent = state.readyId ? 'Choose another' : 'Choose a video';
  onChange();
}

export function clearVideo(refusal?: string): void {
  draft.video = undefined;
  saveDraft();
  show('No video yet', LIMITS_HINT);
  become({ problem: refusal ?? 'Choose your pitch video.', refusal });
}

const statusOf = ({ phase, fraction, reason }: UploadProgress) =>
  ({
    uploading: `Uploading, ${Math.round(fraction * 100)}%`,
    paused: `Paused. ${reason}`,
    processing: 'Processing…',
  })[phase];

/** A reloaded page no longer has the file, so it can only follow an upload that had been sent. */
class FileNeeded extends Error {}

const transportFor = (file: File | undefined): UploadTransport => ({
  async create() {
    if (!file) throw new Error('Your video has expired. Choose it again.');
    return call('createApplicationUpload', { body: { size: file.size } });
  },
  get: (id) => call('getApplicationUpload', { params: { id } }),
  complete: (id) => call('completeApplicationUpload', { params: { id } }),
  async sendPart(id, { n, start, end }, onProgress) {
    if (!file) throw new FileNeeded('Choose this video again to finish uploading it.');
    const form = new FormData();
    form.append('part', file.slice(start, end));
    return call('sendApplicationUploadPart', { params: { id, n } }, { form, onProgress });
  },
});

async function upload(
  { name, size, lastModified }: Omit<VideoDraft, 'id'>,
  file?: File,
): Promise<void> {
  running.abort();
  const { signal } = (running = new AbortController());
  const earlier = draft.video;
  const isSame =
    earlier?.name === name && earlier.size === size && earlier.lastModified === lastModified;
  show(name, 'Starting…', { fraction: 0 });
  become({ problem: 'Wait until your video is ready.' });
  try {
    const media = await runUpload({
      size,
      signal,
      id: isSame ? earlier.id : undefined,
      transport: transportFor(file),
      onCreated(id) {
        if (signal.aborted) return;
        draft.video = { id, name, size, lastModified };
        saveDraft();
      },
      onProgress: (progress) => signal.aborted || show(name, statusOf(progress), progress),
    });
    if (signal.aborted) return;
    const seconds = Math.max(1, Math.round(media.durationSec ?? 0));
    show(name, `Ready · ${seconds} s`, { poster: media.posterUrl ?? media.placeholder });
    become({ readyId: media.id });
  } catch (error) {
    if (signal.aborted) return;
    const { message } = error as Error;
    if (!(error instanceof FileNeeded)) return clearVideo(message);
    show(name, 'Partly uploaded');
    become({ problem: message, refusal: message });
  }
}

export function setUpVideo(listener: () => void): void {
  onChange = listener;
  const picker = byId<HTMLInputElement>('video-file');
  byId('pitchUploadId').onclick = () => picker.click();
  picker.onchange = () => {
    const file = picker.files?.[0];
    picker.value = '';
    if (!file) return;
    const refusal = uploadSizeSchema.safeParse(file.size).error?.issues[0]?.message;
    // A video that is already there stays.
    if (refusal) become({ ...video, refusal });
    else void upload(file, file);
  };
  if (!draft.video) return clearVideo();
  if (draft.video.id !== draft.attempt?.videoId) return void upload(draft.video);
  // If that try arrived, the video is part of the application and no longer listed as an upload.
  show(draft.video.name, 'Ready');
  become({ readyId: draft.video.id });
}
