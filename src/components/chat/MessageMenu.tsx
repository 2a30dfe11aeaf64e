import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage } from '../../api/generated';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useTheme } from '../../hooks/useTheme';
import { getMessageText, getSenderName } from '../../i18n/chatText';
import { splitLinks } from '../../utils/splitLinks';
import { showToast } from '../../utils/toast';
import { Excerpt } from '../safety/Excerpt';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { openLink } from './openLink';

interface MessageMenuProps {
  message: ChatMessage;
  isOwn: boolean;
  isOpen: boolean;
  onClose: () => void;
}

/** The long-press menu. It repeats the links, which a screen reader cannot reach inside the bubble. */
export function MessageMenu({ message, isOwn, isOpen, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const text = getMessageText(message, isOwn, t);
  const urls = new Set(splitLinks(text).flatMap(({ url }) => url ?? []));

  const { id, senderId, senderName } = message;
  const safetyActions = useSafetyActions(
    { targetType: 'message', targetId: id, excerpt: text },
    senderId && senderName ? { id: senderId, displayName: senderName } : null,
  );

  async function copyText(): Promise<void> {
    if (await setStringAsync(text)) showToast('success', t('chat.menu.copied'));
  }

  const actions: SheetAction[] = [
    { label: t('chat.menu.copy'), icon: Copy, onPress: () => void copyText() },
    ...[...urls].map((url) => ({
      label: url.replace(/^https?:\/\//, ''),
      icon: ExternalLink,
      onPress: () => openLink(url),
    })),
    ...(isOwn ? [] : safetyActions),
  ];
  return (
    <ActionSheet
      title={isOwn ? t('chat.menu.ownTitle') : getSenderName(message, t)}
      actions={actions}
      isOpen={isOpen}
      onClose={onClose}
    >
      <View style={tw`pb-3`}>
        <Excerpt text={text} />
      </View>
    </ActionSheet>
  );
}
