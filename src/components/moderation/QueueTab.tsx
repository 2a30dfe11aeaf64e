import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { useModerationQueue } from '../../services/moderation';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { CardListSkeleton } from './CardListSkeleton';
import { QueueCard } from './QueueCard';

export function QueueTab(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const query = useModerationQueue();
  const count = query.data?.totalCount ?? 0;
  const summary = (
    <AppText role="heading" variant="section" style={tw`px-5 pb-2.5 pt-1`}>
      {t('safety.queue.waiting', { count })}
    </AppText>
  );

  return (
    <PagedList
      query={query}
      rows={query.data?.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <QueueCard item={item} />}
      ListHeaderComponent={count > 0 ? summary : null}
      skeleton={<CardListSkeleton bodyClasses="h-48" />}
      empty={
        <EmptyState
          pose="sleeping"
          title={t('safety.queue.empty')}
          action={{ label: t('common.refresh'), onPress: () => void query.refetch() }}
        />
      }
    />
  );
}
