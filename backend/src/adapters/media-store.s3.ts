import { Readable } from 'node:stream';
import { S3Client } from 'bun';
import type { MediaStore } from './media-store';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Store(settings: S3Settings): MediaStore {
  const bucket = new S3Client(settings);

  return {
    async put(key, localPath) {
      await bucket.write(key, Bun.file(localPath));
    },

    async size(key) {
      try {
        return (await bucket.stat(key)).size;
      } catch (error) {
        if ((error as { code?: string }).code === 'NoSuchKey') return undefined;
        throw error;
      }
    },

    read(key, range) {
      const file = bucket.file(key);
      const bytes = range ? file.slice(range.start, range.end + 1) : file;
      return Readable.from(bytes.stream(), { objectMode: false });
    },

    remove: (key) => bucket.delete(key),

    async removeAll(mediaId) {
      // One page holds 1,000 keys, far more than an upload has parts.
      const { contents = [] } = await bucket.list({ prefix: `${mediaId}/` });
      await Promise.all(contents.map(({ key }) => bucket.delete(key)));
    },
  };
}
