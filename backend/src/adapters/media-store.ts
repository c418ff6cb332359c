import type { Readable } from 'node:stream';
import { createDiskStore } from './media-store.disk';
import { createS3Store, type S3Settings } from './media-store.s3';

/** Both ends are included, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key, `<mediaId>/<file>`, shared by every API and worker process. */
export interface MediaStore {
  /** Copies a local file in. Readers see the whole file or none of it. */
  put(key: string, localPath: string): Promise<void>;
  /** The length in bytes, or undefined when there is no such file. */
  size(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Readable;
  remove(key: string): Promise<void>;
  removeAll(mediaId: string): Promise<void>;
}

export function createMediaStore(settings: { directory: string; s3?: S3Settings }): MediaStore {
  return settings.s3 ? createS3Store(settings.s3) : createDiskStore(settings.directory);
}
