import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirmPoint } from '../../hooks/chat/useConfirmPoint';
import { useTheme } from '../../hooks/useTheme';
import { getMessageText, getSenderName } from '../../i18n/chatText';
import { useIsOffline } from '../../store/connectivity';
import { openDirections } from '../../utils/directions';
import type { Point } from '../../utils/geometry';
import { MapPreview } from '../map/MapPreview';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { MessageStatus } from './MessageStatus';
import type { BubbleProps } from './TextBubble';

interface PointBubbleProps extends BubbleProps {
  point: Point;
  canConfirm: boolean;
}

export function PointBubble({
  message,
  point,
  isOwn,
  isRead,
  canConfirm,
  label,
  onLongPress,
}: PointBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const { confirmPoint, isConfirming } = useConfirmPoint(message.eventId, message.id);
  const proposalHeading = isOwn
    ? t('chat.point.youSuggest')
    : t('chat.point.suggests', { name: getSenderName(message, t) });
  const heading = message.confirmed ? t('chat.point.title') : proposalHeading;

  return (
    <Card
      style={tw.style(
        'w-64 max-w-full gap-2 p-1.5',
        isOwn ? 'rounded-br-md' : 'rounded-bl-md',
        message.confirmed && 'border-accent',
      )}
    >
      <Touchable
        label={`${heading}. ${label}`}
        accessibilityHint={t('chat.point.directions')}
        onPress={() => openDirections(point)}
        onLongPress={onLongPress}
        accessibilityActions={[{ name: 'longpress', label: t('chat.menu.title') }]}
        onAccessibilityAction={onLongPress}
      >
        <MapPreview point={point} tone={message.confirmed ? 'accent' : 'meetup'} style={tw`h-28`} />
        <View style={tw`gap-0.5 px-2 pb-0.5 pt-2`}>
          <AppText variant="caption" weight="semibold" color={message.confirmed ? 'accent' : 'meetup'}>
            {heading}
          </AppText>
          <View style={tw`flex-row items-end gap-2`}>
            <AppText style={tw`flex-1`}>{getMessageText(message, isOwn, t)}</AppText>
            <MessageStatus
              message={message}
              isOwn={isOwn}
              isRead={isRead}
              color="textMuted"
              style={tw`pb-0.5`}
            />
          </View>
          {message.confirmed && <Tag icon={MapPinCheck} label={t('chat.point.confirmed')} style={tw`my-1`} />}
        </View>
      </Touchable>
      {canConfirm && !message.confirmed && !message.hidden && (
        <Button
          label={t('chat.point.confirm')}
          size="small"
          isDisabled={isOffline}
          isLoading={isConfirming}
          onPress={confirmPoint}
        />
      )}
    </Card>
  );
}
