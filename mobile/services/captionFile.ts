import { routes } from '@founder-video/contract';
import { File } from 'expo-file-system';

/** The chosen file as a form. Any type is offered, since phones know none for SRT. */
export async function pickCaptionFile(): Promise<FormData | undefined> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return undefined;
  const form = new FormData();
  const field = { uri: file.uri, name: 'captions', type: 'application/octet-stream' };
  form.append(routes.readCaptionFile.fileField, field as unknown as Blob);
  return form;
}
