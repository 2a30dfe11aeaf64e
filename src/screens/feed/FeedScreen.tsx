import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventListSkeleton } from '../../components/event/EventListSkeleton';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { createFeedRows, type FeedRow } from '../../components/feed/feedRows';
import { FeedRowView } from '../../components/feed/FeedRowView';
import { RecommendedStrip } from '../../components/feed/RecommendedStrip';
import { FilterBar } from '../../components/filters/FilterBar';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useFilterQuery } from '../../hooks/useFilterQuery';
import { useTheme } from '../../hooks/useTheme';
import { useFeed } from '../../services/events';
import { refreshRecommendations } from '../../services/recommendations';

function renderFeedRow({ item }: { item: FeedRow }): ReactElement {
  return <FeedRowView row={item} />;
}

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const filters = useFilterQuery('feed');
  const feed = useFeed(filters);
  const rows = useMemo(() => feed.data && createFeedRows(feed.data), [feed.data]);
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <FeedHeader />
      <View style={tw`pb-1`}>
        <FilterBar />
      </View>
      <OfflineBanner savedAt={feed.dataUpdatedAt} />
      <PagedList
        // New filters start a new list, at its top.
        key={JSON.stringify(filters)}
        listRef={listRef}
        query={feed}
        rows={rows}
        renderItem={renderFeedRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={<RecommendedStrip filters={filters} />}
        onRefresh={() => Promise.all([feed.refetch(), refreshRecommendations()])}
        skeleton={<EventListSkeleton />}
        empty={
          <FilteredEmptyState scope="feed">
            <EmptyState
              pose="sleeping"
              title={t('feed.empty.title')}
              message={t('feed.empty.message')}
              action={{ label: t('common.refresh'), onPress: () => void feed.refetch() }}
            />
          </FilteredEmptyState>
        }
      />
    </Screen>
  );
}
