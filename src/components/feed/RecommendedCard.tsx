import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recommendation } from '../../api/generated';
import { TONES } from '../../constants/tones';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { EventImage } from '../event/EventImage';
import { getStripContent } from '../event/stripContent';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

const PRICE_TONES = { accent: 'accentFill', meetup: 'meetupFill' } as const;

interface RecommendedCardProps {
  event: Recommendation;
  width: number;
  /** The city that the feed lists. An event elsewhere shows its city in place of the venue. */
  feedCityLabel: string | null;
}

export function RecommendedCard({ event, width, feedCityLabel }: RecommendedCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const formatters = useFormatters();
  const navigation = useNavigation();

  const reason = t(`discovery.recommended.reasons.${event.reason}`, {
    category: t(`common.categories.${event.category}`),
  });
  const date = formatters.formatDay(event.startsAt, 'shortDate');
  const location = event.city === feedCityLabel ? event.venueName : event.city;
  const { tone, value } = getStripContent(event, t, formatters);
  const { background, foreground } = TONES[tone === 'accent' || tone === 'meetup' ? PRICE_TONES[tone] : tone];

  return (
    <Touchable
      label={[reason, event.title, date, location, value].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <EventImage
        imageUrl={event.imageUrl}
        category={event.category}
        style={[tw`absolute inset-0 rounded-card border border-border`, { width }]}
      >
        <LinearGradient
          colors={[colors.imageClear, colors.imageScrim, colors.imageShade]}
          locations={[0.2, 0.62, 1]}
          style={StyleSheet.absoluteFill}
        />
      </EventImage>
      <View style={[tw`min-h-44 grow justify-between gap-3 p-3.5`, { width }]}>
        <Tag label={reason} icon={Sparkles} tone="overImage" />
        <View style={tw`flex-row items-end gap-2.5`}>
          <View style={tw`flex-1`}>
            <AppText variant="heading" color="onImage" numberOfLines={2}>
              {event.title}
            </AppText>
            <AppText variant="caption" color="onImage" numberOfLines={1}>
              {`${date} · ${location}`}
            </AppText>
          </View>
          {value && tone !== 'neutral' ? (
            <View style={[tw`max-w-2/5 rounded-chip px-2.5 py-1.5`, { backgroundColor: colors[background] }]}>
              <AppText
                variant="label"
                weight="bold"
                color={foreground}
                isTabular={tone !== 'meetup'}
                style={tw`text-center`}
              >
                {value}
              </AppText>
            </View>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
}
