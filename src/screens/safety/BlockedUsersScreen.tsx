import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedUserRow } from '../../components/safety/BlockedUserRow';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RowListSkeleton } from '../../components/ui/Skeleton';
import { useTheme } from '../../hooks/useTheme';
import { useBlockedUsers } from '../../services/blocks';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const query = useBlockedUsers();
  const explanation = (
    <AppText variant="caption" color="textMuted" style={tw`px-5 pb-2 pt-1`}>
      {t('safety.blocked.explanation')}
    </AppText>
  );

  return (
    <Screen>
      <ScreenHeader title={t('safety.blocked.title')} />
      <OfflineBanner message={t('safety.offline')} />
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        ListHeaderComponent={query.data?.length ? explanation : null}
        skeleton={<RowListSkeleton rowCount={4} shape="person" />}
        empty={
          <EmptyState
            pose="loving"
            title={t('safety.blocked.empty')}
            message={t('safety.blocked.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
