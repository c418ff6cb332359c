/** What a processed upload is stored and served as, under its id. */
export const VIDEO_FILES = { high: '720.mp4', low: '360.mp4', poster: 'poster.webp' } as const;
export const PHOTO_FILE = 'photo.jpg';

export const FILES_BY_TYPE: Record<'photo' | 'video', string[]> = {
  photo: [PHOTO_FILE],
  video: Object.values(VIDEO_FILES),
};

export const partKey = (mediaId: string, n: number): string => `${mediaId}/part-${n}`;
