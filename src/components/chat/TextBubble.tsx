import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { getMessageText, getSenderName } from '../../i18n/chatText';
import { splitLinks } from '../../utils/splitLinks';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { MessageStatus } from './MessageStatus';
import { openLink } from './openLink';
import type { MessageRowData } from './roomRows';

/** Figure spaces reserve room on the last line for the status, which is drawn over them. */
const STATUS_SPACERS = { own: ` ${'\u2007'.repeat(8)}`, other: ` ${'\u2007'.repeat(5)}` };

export interface BubbleProps extends MessageRowData {
  label: string;
  onLongPress: () => void;
}

export function TextBubble({
  message,
  isOwn,
  isRead,
  isFirstInGroup,
  label,
  onLongPress,
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isFilled = isOwn && !message.hidden;
  const plainTextColor = message.text === null || message.hidden ? 'textMuted' : 'text';
  return (
    <Touchable
      role="listitem"
      label={label}
      onLongPress={onLongPress}
      accessibilityActions={[{ name: 'longpress', label: t('chat.menu.title') }]}
      onAccessibilityAction={onLongPress}
      style={tw.style(
        'min-h-11 max-w-full justify-center rounded-card px-3.5 py-2',
        isOwn ? 'rounded-br-md' : 'rounded-bl-md',
        isFilled ? 'bg-meetup-fill' : 'border border-border bg-surface',
        !isFirstInGroup && (isOwn ? 'rounded-tr-md' : 'rounded-tl-md'),
      )}
    >
      {!isOwn && isFirstInGroup && (
        <AppText
          variant="caption"
          weight="semibold"
          color={message.senderId ? 'meetup' : 'textMuted'}
          numberOfLines={1}
        >
          {getSenderName(message, t)}
        </AppText>
      )}
      <AppText color={isFilled ? 'onMeetup' : plainTextColor}>
        {splitLinks(getMessageText(message, isOwn, t)).map(({ text, url }, index) =>
          url ? (
            <AppText
              key={index}
              role="link"
              color={isFilled ? 'onMeetup' : 'accent'}
              style={tw`underline`}
              onPress={() => openLink(url)}
              onLongPress={onLongPress}
            >
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
        <AppText variant="tabLabel">{STATUS_SPACERS[isOwn ? 'own' : 'other']}</AppText>
      </AppText>
      <MessageStatus
        message={message}
        isOwn={isOwn}
        isRead={isRead}
        color={isFilled ? 'onMeetup' : 'textMuted'}
        style={tw`absolute bottom-2.5 right-3`}
      />
    </Touchable>
  );
}
