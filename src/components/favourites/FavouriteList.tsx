import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventCard } from '../../api/generated';
import { useBrowseEventsAction } from '../../hooks/useBrowseEventsAction';
import { useTheme } from '../../hooks/useTheme';
import { refreshFavourites, useFavourites } from '../../services/favourites';
import { EventListCard } from '../event/EventListCard';
import { EventListSkeleton } from '../event/EventListSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from '../ui/OfflineBanner';
import { PagedList } from '../ui/PagedList';
import { SectionHeader } from '../ui/SectionHeader';

type FavouriteRow = EventCard | 'upcoming' | 'past';

function isPastEvent({ status, startsAt }: EventCard): boolean {
  return status === 'past' || (status === 'cancelled' && Date.parse(startsAt) < Date.now());
}

function createFavouriteRows(events: EventCard[]): FavouriteRow[] {
  return (['upcoming', 'past'] as const).flatMap((section) => {
    const sectionEvents = events.filter((event) => isPastEvent(event) === (section === 'past'));
    return sectionEvents.length > 0 ? [section, ...sectionEvents] : [];
  });
}

export function FavouriteList(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const browseAction = useBrowseEventsAction();
  const favourites = useFavourites();
  const rows = useMemo(() => favourites.data && createFavouriteRows(favourites.data), [favourites.data]);

  return (
    <>
      <OfflineBanner savedAt={favourites.dataUpdatedAt} />
      <PagedList
        query={favourites}
        rows={rows}
        onRefresh={refreshFavourites}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionHeader title={t(`discovery.favourites.${row}`)} style={tw`px-5 pt-3`} />
          ) : (
            <EventListCard event={row} style={tw`mx-5 mb-3`} />
          )
        }
        skeleton={<EventListSkeleton />}
        empty={
          <EmptyState
            pose="loving"
            title={t('discovery.favourites.emptyTitle')}
            message={t('discovery.favourites.emptyMessage')}
            action={browseAction}
          />
        }
      />
    </>
  );
}
