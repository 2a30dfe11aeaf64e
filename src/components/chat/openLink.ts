import { Linking } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../../utils/toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', i18n.t('chat.message.linkFailed')));
}
