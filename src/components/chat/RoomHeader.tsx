import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventCard } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { countDaysFromToday } from '../../utils/istanbulTime';
import { RoomMuteButton } from '../notifications/RoomMuteButton';
import { AppText } from '../ui/AppText';
import { BackButton } from '../ui/ScreenHeader';
import { Touchable } from '../ui/Touchable';

/** The title opens the event. */
export function RoomHeader({ event }: { event: EventCard }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const dayOffset = countDaysFromToday(event.startsAt);
  const schedule =
    event.status === 'cancelled'
      ? t('event.status.cancelled')
      : formatDate(event.startsAt, dayOffset >= 0 && dayOffset < 7 ? 'weekdayTime' : 'dayMonthTime');
  const subtitle = `${t('chat.room.going', { count: event.attendeeCount })} · ${schedule}`;

  return (
    <View style={tw`min-h-15 flex-row items-center gap-2 px-5 py-2`}>
      <BackButton />
      <Touchable
        label={`${event.title}, ${subtitle}`}
        accessibilityHint={t('chat.room.openEvent')}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={tw`min-h-11 flex-1 justify-center pl-1`}
      >
        <AppText variant="cardTitle" numberOfLines={1}>
          {event.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </Touchable>
      <RoomMuteButton eventId={event.id} />
    </View>
  );
}
