import type { UploadPart } from '@founder-video/contract';
import { createStore, del, get, keys, set } from 'idb-keyval';

// A picked file's address dies with the page; IndexedDB keeps its bytes across a reload.
const files = createStore('uploads', 'files');
const addresses = new Map<string, string>();

const blobAt = async (uri: string) => (await fetch(uri)).blob();

async function keptBlob(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, files);
  if (!blob) throw new Error(`The browser no longer holds ${name}.`);
  return blob;
}

export async function sizeOfFile(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function keepFile(name: string, uri: string): Promise<void> {
  await set(name, await blobAt(uri), files);
}

export async function uriOfKeptFile(name: string): Promise<string> {
  const uri = addresses.get(name) ?? URL.createObjectURL(await keptBlob(name));
  addresses.set(name, uri);
  return uri;
}

export function listKeptFiles(): Promise<string[]> {
  return keys<string>(files);
}

export async function discardKeptFile(name: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
  await del(name, files);
}

export async function withPartForm(
  name: string,
  { start, end }: UploadPart,
  send: (form: FormData) => Promise<unknown>,
): Promise<void> {
  const form = new FormData();
  form.append('part', (await keptBlob(name)).slice(start, end));
  await send(form);
}
