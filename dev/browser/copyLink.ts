import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../../src/utils/toast';

/** The browser preview's stand-in for the share sheet. */
export async function copyLink(_text: string, url: string): Promise<void> {
  await setStringAsync(url);
  showToast('success', url);
}
