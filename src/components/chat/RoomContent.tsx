import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ChatRoom } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { listHistoryMessages, type ChatHistory } from '../../services/chatHistory';
import { HiddenAccountBanner } from '../safety/HiddenAccountBanner';
import { EmptyState } from '../ui/EmptyState';
import { Composer } from './Composer';
import { ConnectionBanner } from './ConnectionBanner';
import { MeetingPointCard } from './MeetingPointCard';
import { MessageList } from './MessageList';
import { RoomBackdrop } from './RoomBackdrop';
import { RoomHeader } from './RoomHeader';
import type { UnreadMarker } from './roomRows';

interface RoomContentProps {
  room: ChatRoom;
  history: ChatHistory;
  userId: string;
  /** False while `room` is only the cached copy, whose read position may be old. */
  isRoomFetched: boolean;
  savedAt: number;
}

export function RoomContent({
  room,
  history,
  userId,
  isRoomFetched,
  savedAt,
}: RoomContentProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const messages = useMemo(() => listHistoryMessages(history), [history]);
  const hasMessages = messages.length > 0 || history.firstSequence > 0;
  const [unreadMarker, setUnreadMarker] = useState<UnreadMarker>();
  if (isRoomFetched && !unreadMarker)
    setUnreadMarker({ afterSequence: room.lastReadSequence, count: room.unreadCount });

  return (
    <>
      <RoomHeader event={room.event} />
      <HiddenAccountBanner />
      {room.meetingPoint && <MeetingPointCard message={room.meetingPoint} style={tw`mx-5 mb-2`} />}
      <ConnectionBanner savedAt={savedAt} />
      <View style={tw`flex-1`}>
        {hasMessages && <RoomBackdrop />}
        {hasMessages ? (
          <MessageList
            room={room}
            userId={userId}
            messages={messages}
            firstSequence={history.firstSequence}
            unreadMarker={unreadMarker}
          />
        ) : (
          <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={tw`grow`}>
            <EmptyState
              pose="chatting"
              title={t('chat.room.empty.title')}
              message={t('chat.room.empty.message')}
            />
          </ScrollView>
        )}
      </View>
      <Composer room={room} messages={messages} />
    </>
  );
}
