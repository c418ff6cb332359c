import { routes } from '@founder-video/contract';
import { askForFiles } from './fileDialog.web';

export async function pickCaptionFile(): Promise<FormData | undefined> {
  const [file] = await askForFiles({});
  if (!file) return undefined;
  const form = new FormData();
  form.append(routes.readCaptionFile.fileField, file);
  return form;
}
