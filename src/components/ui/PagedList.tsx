import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { QueryContent } from './QueryContent';

interface PagedListProps<Row> extends Omit<FlashListProps<Row>, 'data' | 'onRefresh'> {
  query: UseInfiniteQueryResult<unknown>;
  /** The query's items, or rows derived from them. */
  rows: Row[] | undefined;
  skeleton: ReactNode;
  empty: ReactNode;
  isErrorCompact?: boolean;
  /** Replaces `query.refetch` for pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  listRef?: Ref<FlashListRef<Row>>;
}

/** An endless list with pull to refresh and its loading, empty and error states. */
export function PagedList<Row>({
  query,
  rows,
  skeleton,
  empty,
  isErrorCompact,
  onRefresh,
  listRef,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const footer = (
    <View style={[tw`items-center pt-2`, { paddingBottom: bottom + 12 }]}>
      {query.hasNextPage &&
        (query.isFetchingNextPage ? (
          <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} style={tw`h-11`} />
        ) : (
          <Button label={t('common.loadMore')} variant="text" size="small" onPress={loadNextPage} />
        ))}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={rows ?? []}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton} isErrorCompact={isErrorCompact}>
          {() => empty}
        </QueryContent>
      }
      ListFooterComponent={footer}
      // The container fills the list, so that an empty or error state is centred in the free space.
      contentContainerStyle={[!rows?.length && tw`grow`, contentContainerStyle]}
      {...listProps}
    />
  );
}
