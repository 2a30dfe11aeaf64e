import { Platform, Share } from 'react-native';

/** Android's share sheet ignores `url`, so there it is part of the message. */
export async function shareLink(text: string, url: string): Promise<void> {
  await Share.share(Platform.OS === 'ios' ? { message: text, url } : { message: `${text}\n${url}` });
}
