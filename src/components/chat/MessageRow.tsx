import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { getMessageText, getSenderName } from '../../i18n/chatText';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { getMessagePoint } from './messagePoint';
import { PointBubble } from './PointBubble';
import type { MessageRowData } from './roomRows';
import { TextBubble } from './TextBubble';

const AVATAR_SIZE = 28;

interface MessageRowProps extends MessageRowData {
  canConfirm: boolean;
  onOpenMenu: (message: ChatMessage) => void;
}

export const MessageRow = memo(function MessageRow({
  canConfirm,
  onOpenMenu,
  ...row
}: MessageRowProps): ReactElement {
  const { message, isOwn, isRead, isFirstInGroup, isLastInGroup } = row;
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatDate } = useFormatters();
  const point = getMessagePoint(message);
  const senderName = getSenderName(message, t);
  const summary = `${isOwn ? t('chat.you') : senderName}: ${getMessageText(message, isOwn, t)}, ${formatDate(message.createdAt, 'time')}`;
  const hiddenColor = message.hiddenBy === 'moderator' ? 'danger' : 'warning';
  const bubbleProps = {
    ...row,
    label: isOwn ? `${summary}, ${t(isRead ? 'chat.message.read' : 'chat.message.sent')}` : summary,
    onLongPress() {
      playSelectionHaptic();
      onOpenMenu(message);
    },
  };

  return (
    <View
      style={tw.style(
        'flex-row items-end gap-2',
        isFirstInGroup ? 'pt-2.5' : 'pt-[3px]',
        isOwn ? 'pl-12' : 'pr-7',
      )}
    >
      {!isOwn && (
        <View style={{ width: AVATAR_SIZE }}>
          {isLastInGroup && (
            <Avatar name={message.senderName ?? '?'} imageUrl={message.senderAvatarUrl} size={AVATAR_SIZE} />
          )}
        </View>
      )}
      <View style={tw.style('flex-1 gap-1', isOwn ? 'items-end' : 'items-start')}>
        {point ? (
          <PointBubble {...bubbleProps} point={point} canConfirm={canConfirm} />
        ) : (
          <TextBubble {...bubbleProps} />
        )}
        {message.hiddenBy && (
          <View style={tw`max-w-full flex-row items-center gap-1.5 bg-background pb-1`}>
            <EyeOff size={13} color={colors[hiddenColor]} />
            <AppText variant="tag" weight="medium" color={hiddenColor} style={tw`shrink`}>
              {t(`chat.message.hiddenBy.${message.hiddenBy}`)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
});
