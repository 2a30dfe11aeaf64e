import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Artist } from '../../api/generated';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTheme } from '../../hooks/useTheme';
import { refreshArtists, useArtists, useFollowedArtists } from '../../services/artists';
import { NoMatches } from '../search/NoMatches';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { SectionHeader } from '../ui/SectionHeader';
import { RowListSkeleton } from '../ui/Skeleton';
import { ArtistRow } from './ArtistRow';

type SectionName = 'followed' | 'suggested';
type Row = Artist | SectionName;

function createSection(name: SectionName, artists: Artist[]): Row[] {
  return artists.length > 0 ? [name, ...artists] : [];
}

/** The artists that match `query`; while it is empty, the followed artists and then suggestions. */
export function ArtistList({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const listed = useArtists(query);
  const { data: followedArtists = [], isLoading, isError } = useFollowedArtists();
  const refreshControl = useRefreshControl(refreshArtists);

  const listedArtists = listed.data ?? [];
  const suggestedArtists = listedArtists.filter(({ id }) =>
    followedArtists.every((other) => other.id !== id),
  );
  const rows = query
    ? listedArtists
    : [...createSection('followed', followedArtists), ...createSection('suggested', suggestedArtists)];
  const hasNoFollows = !query && listed.isSuccess && !isLoading && !isError && followedArtists.length === 0;

  return (
    <FlashList<Row>
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionHeader title={t(`discovery.artists.${row}`)} style={tw`px-5 pb-1 pt-3`} />
        ) : (
          <ArtistRow artist={row} style={tw`px-5`} />
        )
      }
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[rows.length === 0 && tw`grow`, { paddingBottom: bottom + 12 }]}
      ListHeaderComponent={
        hasNoFollows ? (
          <EmptyState
            isCompact
            pose="loving"
            title={t('discovery.artists.emptyTitle')}
            message={t('discovery.artists.emptyMessage')}
          />
        ) : null
      }
      ListEmptyComponent={
        <QueryContent query={listed} skeleton={<RowListSkeleton />}>
          {() => query !== '' && !listed.isPlaceholderData && <NoMatches query={query} onClear={onClear} />}
        </QueryContent>
      }
    />
  );
}
