import { askForFiles } from './fileDialog.web';
import type { PickedMedia, PickRequest } from './mediaPicker';

// Browsers often give these files no type, and expo-image-picker then drops the whole selection.
const ACCEPTED = { photo: 'image/*,.heic,.heif', video: 'video/*,.mov' };

export async function pickMedia({ source, types, limit }: PickRequest): Promise<PickedMedia[]> {
  const files = await askForFiles({
    accept: types.map((type) => ACCEPTED[type]).join(','),
    multiple: limit > 1,
    ...(source === 'camera' && { capture: 'environment' }),
  });

  return Promise.all(
    files.map(async (file): Promise<PickedMedia> => {
      const looksLikeVideo = file.type.startsWith('video/') || /\.mov$/i.test(file.name);
      const type = looksLikeVideo || !types.includes('photo') ? 'video' : 'photo';
      const uri = URL.createObjectURL(file);
      const durationSec = type === 'video' ? await durationOf(uri) : undefined;
      return { type, uri, mimeType: file.type, durationSec };
    }),
  );
}

/** Undefined when the browser cannot tell; the server then judges. */
function durationOf(uri: string): Promise<number | undefined> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = video.onerror = () =>
      resolve(Number.isFinite(video.duration) ? video.duration : undefined);
    video.src = uri;
  });
}

export async function recoverInterruptedPick(): Promise<PickedMedia[]> {
  return [];
}
