import type { UploadPart } from '@founder-video/contract';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

// The picker's copies are in the cache, which the system may empty before an upload is over.
// Only names are saved, since iOS moves the app's folders when it is updated.
const folder = () => new Directory(Paths.document, 'uploads');
const keptFile = (name: string) => new File(folder(), name);

export async function sizeOfFile(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function keepFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(keptFile(name));
}

export async function uriOfKeptFile(name: string): Promise<string> {
  return keptFile(name).uri;
}

export async function listKeptFiles(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map((file) => file.name)
    : [];
}

export async function discardKeptFile(name: string): Promise<void> {
  if (keptFile(name).exists) keptFile(name).delete();
}

/** Lends one part as a form. A phone's FormData takes a file's address, not its bytes. */
export async function withPartForm(
  name: string,
  { start, end }: UploadPart,
  send: (form: FormData) => Promise<unknown>,
): Promise<void> {
  const part = new File(Paths.cache, `${name}.part`);
  const source = keptFile(name).open(FileMode.ReadOnly);
  try {
    source.offset = start;
    part.create({ overwrite: true });
    part.write(source.readBytes(end - start));
  } finally {
    source.close();
  }
  try {
    const form = new FormData();
    const field = { uri: part.uri, name: 'part', type: 'application/octet-stream' };
    form.append('part', field as unknown as Blob);
    await send(form);
  } finally {
    if (part.exists) part.delete();
  }
}
