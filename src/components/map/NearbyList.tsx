import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { EventFilterQuery } from '../../services/events';
import { useNearbyEvents } from '../../services/map';
import type { Point, Viewport } from '../../utils/geometry';
import { EventListSkeleton } from '../event/EventListSkeleton';
import { FilteredEmptyState } from '../filters/FilteredEmptyState';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { NearbyEventCard } from './NearbyEventCard';

interface NearbyListProps {
  title: string;
  viewport: Viewport;
  filters: EventFilterQuery;
  /** The origin. Without it the server measures from the viewport's centre. */
  userPoint: Point | null;
  onSearch: () => void;
}

export function NearbyList({
  title,
  viewport: { zoom, ...bounds },
  filters,
  userPoint,
  onSearch,
}: NearbyListProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const events = useNearbyEvents({ ...filters, ...bounds, ...userPoint });
  return (
    <PagedList
      testID="nearby-list"
      query={events}
      rows={events.data}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => (
        <View style={tw`px-5 pb-3`}>
          <NearbyEventCard event={item} isDistanceShown />
        </View>
      )}
      contentContainerStyle={tw`pb-14`}
      ListHeaderComponent={
        events.data?.length ? (
          <SectionHeader
            title={title}
            note={t(userPoint ? 'map.nearestToUser' : 'map.nearestToCentre')}
            style={tw`px-5 pt-2`}
          />
        ) : null
      }
      skeleton={<EventListSkeleton />}
      empty={
        <FilteredEmptyState scope="map">
          <EmptyState
            pose="sleeping"
            title={t('map.empty.title')}
            action={{ label: t('map.search.label'), onPress: onSearch }}
          />
        </FilteredEmptyState>
      }
    />
  );
}
