import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatSummary } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { getMessagePreview } from '../../i18n/chatText';
import { EventImage } from '../event/EventImage';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Touchable } from '../ui/Touchable';

export const ChatListRow = memo(function ChatListRow({
  chat,
  userId,
}: {
  chat: ChatSummary;
  userId: string;
}): ReactElement {
  const { event, lastMessage, lastActivityAt, unreadCount } = chat;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatAge, formatDate, formatDay } = useFormatters();
  const navigation = useNavigation();
  const isUnread = unreadCount > 0;
  const isCancelled = event.status === 'cancelled';
  const preview = lastMessage
    ? getMessagePreview(lastMessage, lastMessage.senderId === userId, t)
    : t('chat.room.empty.title');
  const schedule = isCancelled
    ? t('event.status.cancelled')
    : `${formatDay(event.startsAt, 'shortDate')} · ${formatDate(event.startsAt, 'time')}`;
  const scheduleColor = event.status === 'scheduled' ? 'meetup' : 'textMuted';
  const age = formatAge(lastActivityAt);
  const title = isUnread
    ? t('common.labelWithUnread', { label: event.title, count: unreadCount })
    : event.title;

  return (
    <Touchable
      label={[title, schedule, preview, age].join(', ')}
      onPress={() => navigation.navigate('ChatRoom', { eventId: event.id })}
      style={tw`mx-5 mt-3 flex-row items-center gap-3 rounded-card border border-border bg-surface p-3`}
    >
      <EventImage
        imageUrl={event.imageUrl}
        category={event.category}
        style={tw.style('h-16 w-16 rounded-button', event.status !== 'scheduled' && 'opacity-50')}
      />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText weight="semibold" numberOfLines={1}>
          {event.title}
        </AppText>
        <View style={tw`flex-row items-center gap-2`}>
          <AppText
            variant="tag"
            weight="medium"
            color={isCancelled ? 'danger' : scheduleColor}
            numberOfLines={1}
            style={tw`flex-1`}
          >
            {schedule}
          </AppText>
          <AppText
            variant="tag"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'accent' : 'textMuted'}
          >
            {age}
          </AppText>
        </View>
        <View style={tw`flex-row items-center gap-2`}>
          <AppText
            variant="label"
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={tw`flex-1`}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});
