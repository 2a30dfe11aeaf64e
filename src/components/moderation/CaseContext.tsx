import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage, EventCard, QueueItem } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { getMessageText, getSenderName } from '../../i18n/chatText';
import { EventImage } from '../event/EventImage';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

function ContextMessage({
  message,
  isReported,
}: {
  message: ChatMessage;
  isReported: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatAge } = useFormatters();
  const name = getSenderName(message, t);
  return (
    <View style={tw`flex-row items-end gap-2`}>
      <Avatar name={name} imageUrl={message.senderAvatarUrl} size={24} />
      <View
        style={tw.style(
          'shrink rounded-button rounded-bl-md border px-3 py-1.5',
          isReported ? 'border-danger bg-danger-soft' : 'border-border bg-surface',
        )}
      >
        <View style={tw`flex-row items-center gap-1`}>
          {isReported && <Flag size={12} color={colors.danger} />}
          <AppText variant="tag" color={isReported ? 'danger' : 'meetup'} style={tw`shrink`}>
            {`${name} · ${isReported ? t('safety.queue.reported') : formatAge(message.createdAt)}`}
          </AppText>
        </View>
        <AppText variant={isReported ? 'body' : 'caption'} color={isReported ? 'text' : 'textSecondary'}>
          {getMessageText(message, false, t)}
        </AppText>
      </View>
    </View>
  );
}

function ContextEvent({
  event,
  description,
}: {
  event: EventCard;
  description: string | null;
}): ReactElement {
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  return (
    <>
      <EventImage
        imageUrl={event.imageUrl}
        category={event.category}
        contentFit="contain"
        style={tw`h-28 rounded-chip`}
      />
      <View style={tw`gap-0.5 px-0.5`}>
        <AppText weight="semibold">{event.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {`${formatDate(event.startsAt, 'dayMonthTime')} · ${event.venueName}, ${event.city}`}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary" style={tw`pt-1`}>
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

/** The reported content as users saw it. */
export function CaseContext({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { targetType, event, author, messages } = item;
  const authorName = author?.displayName ?? t('common.deletedUser');
  return (
    <View style={tw`gap-2 rounded-button bg-background p-2.5`}>
      {targetType === 'event' && event && <ContextEvent event={event} description={item.text} />}
      {targetType === 'user' && (
        <View style={tw`flex-row items-center gap-3`}>
          <Avatar name={authorName} imageUrl={author?.avatarUrl} size={56} />
          <AppText variant="cardTitle" style={tw`flex-1`}>
            {authorName}
          </AppText>
        </View>
      )}
      {messages.length > 0 && (
        <AppText variant="caption" color="textMuted" numberOfLines={2} style={tw`text-center`}>
          {event?.title ?? t('safety.queue.latestMessages')}
        </AppText>
      )}
      {messages.map((message) => (
        <ContextMessage key={message.id} message={message} isReported={message.id === item.targetId} />
      ))}
    </View>
  );
}
