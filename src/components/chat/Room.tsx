import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatHistory, useChatRoom } from '../../services/chats';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ScreenHeader } from '../ui/ScreenHeader';
import { RoomContent } from './RoomContent';
import { RoomSkeleton } from './RoomSkeleton';

/** Loads a room and shows its content, or its loading, error or no-access state. */
export function Room({ eventId, userId }: { eventId: string; userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const room = useChatRoom(eventId);
  const history = useChatHistory(eventId);

  if (room.data && history.data) {
    return (
      <RoomContent
        room={room.data}
        history={history.data}
        userId={userId}
        isRoomFetched={!room.isFetching}
        savedAt={history.dataUpdatedAt}
      />
    );
  }

  function renderState(): ReactElement {
    if (room.isFetching || history.isFetching) return <RoomSkeleton />;
    if (room.data === null || history.data === null) {
      return (
        <EmptyState
          pose="worried"
          title={t('chat.room.noAccess.title')}
          message={t('chat.room.noAccess.message')}
          action={{
            label: t('chat.room.openEvent'),
            onPress: () => navigation.navigate('EventDetail', { eventId }),
          }}
        />
      );
    }
    const error = room.error ?? history.error;
    return error ? (
      <ErrorState error={error} onRetry={() => void Promise.all([room.refetch(), history.refetch()])} />
    ) : (
      <RoomSkeleton />
    );
  }

  return (
    <>
      <ScreenHeader title={room.data?.event.title ?? t('chat.room.title')} />
      {renderState()}
    </>
  );
}
