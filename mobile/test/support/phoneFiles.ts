/** The phone's files by address. This module stands in for expo-file-system. */
export const files = new Map<string, Uint8Array>();
/** The length of every read, to show that no file is read whole. */
export const reads: number[] = [];

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r' };

const addressOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class File {
  uri: string;

  constructor(...parts) {
    this.uri = addressOf(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create = () => this.write(new Uint8Array());
  write = (bytes) => void files.set(this.uri, bytes);
  copy = async (target) => target.write(files.get(this.uri));
  delete = () => void files.delete(this.uri);

  open() {
    const bytes = files.get(this.uri);
    if (!bytes) throw new Error(`There is no ${this.uri}.`);
    return {
      offset: 0,
      close() {},
      readBytes(length) {
        reads.push(length);
        return bytes.slice(this.offset, (this.offset += length));
      },
    };
  }
}

export class Directory {
  uri: string;
  exists = true;

  constructor(...parts) {
    this.uri = addressOf(parts);
  }
  create() {}
  list = () =>
    [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  delete = () => this.list().forEach((file) => file.delete());
}

/** Like a phone's, it takes a file by its address. */
export class PhoneFormData extends FormData {
  append(field, { uri, name, type }) {
    super.append(field, new Blob([files.get(uri)], { type }), name);
  }
}
