import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventCard } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { useSearch, type SearchMatches } from '../../services/search';
import { addRecentSearch } from '../../store/recentSearches';
import { ArtistRow } from '../artists/ArtistRow';
import { PagedEventList } from '../event/PagedEventList';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { NoMatches } from './NoMatches';

function ResultsHeader({ artists, venues, events }: SearchMatches): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`px-5`}>
      {artists.length > 0 && <SectionHeader title={t('discovery.artists.title')} style={tw`pb-1 pt-3`} />}
      {artists.map((artist) => (
        <ArtistRow key={artist.id} artist={artist} />
      ))}
      {venues.length > 0 && <SectionHeader title={t('discovery.search.venues')} style={tw`pb-1 pt-3`} />}
      {venues.map(({ id: venueId, name, district, city }) => {
        const area = [district, city].filter(Boolean).join(', ');
        return (
          <ListRow
            key={venueId}
            icon={MapPin}
            title={name}
            subtitle={area}
            onPress={() => navigation.navigate('Venue', { venueId, name, area })}
          />
        );
      })}
      {events.length > 0 && <SectionHeader title={t('discovery.search.events')} style={tw`pt-3`} />}
    </View>
  );
}

export function SearchResultList({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const navigation = useNavigation();
  const search = useSearch(query);
  const listRef = useRef<FlashListRef<EventCard>>(null);
  const matches = search.data;
  const hasMatches = matches !== undefined && Object.values(matches).some((items) => items.length > 0);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  // Opening a result blurs the screen.
  useEffect(
    () => (hasMatches ? navigation.addListener('blur', () => addRecentSearch(query)) : undefined),
    [navigation, hasMatches, query],
  );

  return (
    <PagedEventList
      listRef={listRef}
      query={search}
      rows={matches?.events}
      ListHeaderComponent={matches && <ResultsHeader {...matches} />}
      empty={!hasMatches && !search.isPlaceholderData && <NoMatches query={query} onClear={onClear} />}
    />
  );
}
