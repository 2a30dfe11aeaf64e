import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { useArtists } from '../../services/artists';
import { clearRecentSearches, removeRecentSearch, useRecentSearchesStore } from '../../store/recentSearches';
import { ArtistRow } from '../artists/ArtistRow';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const MAX_ARTIST_COUNT = 6;

/** What the Search screen shows while its field is empty. */
export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const queries = useRecentSearchesStore((state) => state.queries);
  const { data: artists = [] } = useArtists('');

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[tw`px-5`, { paddingBottom: bottom + 12 }]}
    >
      {queries.length === 0 ? (
        <EmptyState
          isCompact
          pose="searching"
          title={t('discovery.search.introTitle')}
          message={t('discovery.search.introMessage')}
        />
      ) : (
        <View style={tw`flex-row items-center pt-2`}>
          <SectionHeader title={t('discovery.search.recent')} style={tw`flex-1 pb-0 pt-0`} />
          <Button
            label={t('discovery.search.clearRecent')}
            variant="text"
            size="small"
            onPress={clearRecentSearches}
            style={tw`-mr-3.5`}
          />
        </View>
      )}
      {queries.map((query) => (
        <ListRow
          key={query}
          icon={History}
          title={query}
          onPress={() => onSelect(query)}
          trailing={
            <IconButton
              icon={X}
              label={t('discovery.search.removeRecent', { query })}
              variant="plain"
              onPress={() => removeRecentSearch(query)}
              style={tw`-mr-3`}
            />
          }
        />
      ))}
      {artists.length > 0 && <SectionHeader title={t('discovery.artists.suggested')} style={tw`pb-1 pt-3`} />}
      {artists.slice(0, MAX_ARTIST_COUNT).map((artist) => (
        <ArtistRow key={artist.id} artist={artist} />
      ))}
    </ScrollView>
  );
}
