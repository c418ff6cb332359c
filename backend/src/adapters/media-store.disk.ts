import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './media-store';

export function createDiskStore(directory: string): MediaStore {
  const pathOf = (key: string) => path.join(directory, key);

  return {
    async put(key, localPath) {
      const target = pathOf(key);
      const unfinished = `${target}.${randomUUID()}`;
      await mkdir(path.dirname(target), { recursive: true });
      try {
        await copyFile(localPath, unfinished);
        // The database is about to say that the file exists, so it must outlive a power cut.
        await using file = await open(unfinished);
        await file.sync();
        await rename(unfinished, target);
      } finally {
        await rm(unfinished, { force: true });
      }
    },

    async size(key) {
      try {
        return (await stat(pathOf(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },

    read: (key, range) => createReadStream(pathOf(key), range),
    remove: (key) => rm(pathOf(key), { force: true }),
    removeAll: (mediaId) => rm(pathOf(mediaId), { recursive: true, force: true }),
  };
}
