import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationTab } from '../../api/generated';
import { useBrowseEventsAction } from '../../hooks/useBrowseEventsAction';
import { useTheme } from '../../hooks/useTheme';
import { refreshNotifications, useNotifications } from '../../services/notifications';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from '../ui/OfflineBanner';
import { PagedList } from '../ui/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { RowListSkeleton } from '../ui/Skeleton';
import { NotificationCard } from './NotificationCard';
import { createNotificationRows, type NotificationRow } from './notificationRows';

export function NotificationList({ tab }: { tab: NotificationTab }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const browseAction = useBrowseEventsAction();
  const query = useNotifications(tab);
  const rows = useMemo(() => query.data && createNotificationRows(query.data), [query.data]);

  function renderRow({ item }: { item: NotificationRow }): ReactElement {
    if (item.type === 'header') return <SectionHeader title={t(item.key)} style={tw`px-5 pb-2.5 pt-3`} />;
    return <NotificationCard notification={item.notification} />;
  }

  return (
    <>
      <OfflineBanner savedAt={query.dataUpdatedAt} />
      <PagedList
        query={query}
        rows={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        onRefresh={refreshNotifications}
        skeleton={<RowListSkeleton shape="card" />}
        empty={
          <EmptyState
            pose="sleeping"
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${tab}`)}
            action={browseAction}
          />
        }
      />
    </>
  );
}
