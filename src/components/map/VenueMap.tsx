import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { openDirections } from '../../utils/directions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';
import { MapPreview } from './MapPreview';

/** The Location section of Event detail. The whole card opens directions. */
export function VenueMap({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View>
      <SectionHeader title={t('map.venueTitle')} />
      <Card>
        <Touchable
          label={t('map.directionsTo', { place: event.venueName })}
          onPress={() => openDirections(event)}
        >
          <MapPreview
            point={event}
            tone={event.source === 'user' ? 'meetup' : 'accent'}
            isApproximate={event.isLocationApproximate}
            style={tw`h-40 rounded-none`}
          />
          <View style={tw`flex-row items-center gap-3 p-3.5`}>
            <View style={tw`flex-1 gap-0.5`}>
              <AppText weight="semibold">{event.venueName}</AppText>
              <AppText variant="caption" color="textMuted">
                {event.address ?? [event.district, event.city].filter(Boolean).join(', ')}
              </AppText>
              {event.isLocationApproximate && (
                <AppText variant="caption" color="warning">
                  {t('map.approximateNote')}
                </AppText>
              )}
            </View>
            <IconTile icon={Navigation} />
          </View>
        </Touchable>
      </Card>
    </View>
  );
}
