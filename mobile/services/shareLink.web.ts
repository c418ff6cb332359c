import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/store/overlay';

/** Most desktop browsers have no share sheet, and all have a clipboard. */
export async function shareLink(_title: string, url: string): Promise<void> {
  toast((await setStringAsync(url)) ? 'Link copied' : url);
}
