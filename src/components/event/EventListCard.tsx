import { StackActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { EventCard } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { isMultiDayEvent } from '../../utils/eventSchedule';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { EventImage } from './EventImage';
import { EventStrip } from './EventStrip';
import { getStripContent } from './stripContent';

interface EventListCardProps {
  event: EventCard;
  /** Shown in place of the city. */
  distanceMeters?: number | null;
  style?: StyleProp<ViewStyle>;
}

function DetailLine({
  icon: Icon,
  text,
  suffix,
}: {
  icon: LucideIcon;
  text: string;
  /** Stays visible when `text` is truncated. */
  suffix?: string;
}): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row items-center`}>
      <Icon size={14} color={colors.textMuted} style={tw`mr-1.5 shrink-0`} />
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={tw`shrink`}>
        {text}
      </AppText>
      {suffix ? (
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={tw`max-w-1/2 shrink-0`}
        >{`\u00A0· ${suffix}`}</AppText>
      ) : null}
    </View>
  );
}

/** The card of every event list. It opens Event detail. */
export const EventListCard = memo(function EventListCard({
  event,
  distanceMeters,
  style,
}: EventListCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { formatDate, formatDistance } = formatters;

  const isInactive = event.status === 'past' || event.status === 'cancelled';
  const area = typeof distanceMeters === 'number' ? formatDistance(distanceMeters) : event.city;
  const time = isMultiDayEvent(event)
    ? t('event.until', { date: formatDate(event.endsAt, 'dayMonth') })
    : formatDate(event.startsAt, 'weekdayTime');
  const strip = getStripContent(event, t, formatters);
  const label = [
    event.title,
    formatDate(event.startsAt, 'longDateTime'),
    event.venueName,
    area,
    strip.label,
    strip.value,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={style}>
      <Touchable
        label={label}
        onPress={() => navigation.dispatch(StackActions.push('EventDetail', { eventId: event.id }))}
        style={tw`gap-2.5 p-3`}
      >
        <View style={tw`flex-row gap-3`}>
          <View style={tw.style(isNarrow ? 'h-18 w-18' : 'h-22 w-22')}>
            <EventImage
              imageUrl={event.imageUrl}
              category={event.category}
              style={tw.style(
                'absolute inset-0 rounded-button border border-border',
                isInactive && 'opacity-50',
              )}
            />
            <Tag
              label={formatDate(event.startsAt, 'dayMonth')}
              tone={isInactive ? 'neutral' : event.source === 'user' ? 'meetupFill' : 'accentFill'}
              isSmall
              style={tw.style('px-1.5 py-0.5', isNarrow ? 'm-1' : 'm-1.5')}
            />
          </View>
          <View style={tw`flex-1 gap-1`}>
            <AppText
              variant={isNarrow ? 'body' : 'cardTitle'}
              weight="semibold"
              color={isInactive ? 'textMuted' : 'text'}
              numberOfLines={3}
              style={tw`pr-7`}
            >
              {event.title}
            </AppText>
            <DetailLine icon={MapPin} text={event.venueName} suffix={area} />
            <DetailLine icon={Clock} text={`${time} · ${t(`common.categories.${event.category}`)}`} />
          </View>
        </View>
        <EventStrip content={strip} />
      </Touchable>
      <FavouriteButton event={event} variant="plain" style={tw`absolute right-0.5 top-0.5`} />
    </Card>
  );
});
