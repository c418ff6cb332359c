import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Android's takes text only. */
export async function shareLink(title: string, url: string): Promise<void> {
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
}
