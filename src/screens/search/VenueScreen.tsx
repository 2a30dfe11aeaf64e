import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedEventList } from '../../components/event/PagedEventList';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigators/types';
import { useVenueEvents } from '../../services/search';

export function VenueScreen({ route, navigation }: ScreenProps<'Venue'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { venueId, name, area } = route.params;
  const events = useVenueEvents(venueId);
  return (
    <Screen>
      <ScreenHeader title={name} subtitle={area} />
      <OfflineBanner savedAt={events.dataUpdatedAt} />
      <PagedEventList
        query={events}
        rows={events.data}
        contentContainerStyle={tw`pt-2`}
        empty={
          <EmptyState
            pose="sleeping"
            title={t('discovery.noUpcomingEvents')}
            action={{ label: t('discovery.search.startOver'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
