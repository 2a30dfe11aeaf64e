import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblem } from '../../api/problem';
import { EventDetailContent } from '../../components/event/EventDetailContent';
import { EventDetailSkeleton } from '../../components/event/EventDetailSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useBrowseEventsAction } from '../../hooks/useBrowseEventsAction';
import type { ScreenProps } from '../../navigators/types';
import { useEventDetail } from '../../services/events';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const browseAction = useBrowseEventsAction();
  const query = useEventDetail(route.params.eventId);
  // A link with a malformed id is refused as invalid input.
  const isGone = ['not_found', 'invalid_input'].includes(getProblem(query.error)?.code ?? '');

  if (query.data && !isGone) return <EventDetailContent event={query.data} savedAt={query.dataUpdatedAt} />;
  if (!query.error) return <EventDetailSkeleton />;
  return (
    <Screen>
      <ScreenHeader title="" />
      {isGone ? (
        <EmptyState
          pose="searching"
          title={t('event.gone.title')}
          message={t('event.gone.message')}
          action={browseAction}
        />
      ) : (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      )}
    </Screen>
  );
}
