import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSessionEnd } from '@/store/session';

const folder = () => new Directory(Paths.cache, 'shared');

// The receiving app may read the file after the share sheet has closed, so it stays until sign-out.
onSessionEnd(() => {
  if (folder().exists) folder().delete();
});

/** Hands a JSON file to the system's share sheet, which can save it or send it on. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
