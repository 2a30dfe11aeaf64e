import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import type { ChatMessage, ChatRoom } from '../../api/generated';
import { useMessageScroll } from '../../hooks/chat/useMessageScroll';
import { useReadTracking } from '../../hooks/chat/useReadTracking';
import { useTheme } from '../../hooks/useTheme';
import { useLoadOlderMessages } from '../../services/chats';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { DaySeparator, SystemLine, UnreadDivider } from './RoomDividers';
import { createRoomRows, isUnreadMessage, type RoomRow, type UnreadMarker } from './roomRows';

interface MessageListProps {
  room: ChatRoom;
  userId: string;
  messages: ChatMessage[];
  /** 0 when there are no older messages. */
  firstSequence: number;
  /** Undefined until the read position is known; nothing is marked as read before that. */
  unreadMarker: UnreadMarker | undefined;
}

export function MessageList({
  room,
  userId,
  messages,
  firstSequence,
  unreadMarker,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { event, isHost, othersReadSequence } = room;
  const canConfirm = isHost && event.status !== 'cancelled';
  const isMarkerShown =
    unreadMarker && unreadMarker.count > 0 && firstSequence <= unreadMarker.afterSequence + 1;
  const rows = useMemo(
    () =>
      createRoomRows(messages, {
        userId,
        othersReadSequence,
        unreadMarker: isMarkerShown ? unreadMarker : undefined,
      }),
    [messages, userId, othersReadSequence, isMarkerShown, unreadMarker],
  );
  const { listRef, listProps, isAtLatest, scrollToLatest } = useMessageScroll(rows);
  const seenSequence = useReadTracking(
    event.id,
    messages.at(-1)?.sequence ?? 0,
    isAtLatest && unreadMarker !== undefined,
  );
  const olderMessages = useLoadOlderMessages(event.id);
  const [menu, setMenu] = useState<{ message: ChatMessage; isOpen: boolean }>();

  const openMenu = useCallback((message: ChatMessage) => setMenu({ message, isOpen: true }), []);

  const renderRow = useCallback(
    ({ item: { key: _key, ...row } }: { item: RoomRow }): ReactElement => {
      switch (row.type) {
        case 'day':
          return <DaySeparator {...row} />;
        case 'unread':
          return <UnreadDivider {...row} />;
        case 'system':
          return <SystemLine {...row} />;
        case 'message':
          return <MessageRow {...row} canConfirm={canConfirm} onOpenMenu={openMenu} />;
      }
    },
    [canConfirm, openMenu],
  );

  function loadOlderMessages(): void {
    if (firstSequence > 0 && !olderMessages.isPending) olderMessages.mutate();
  }

  const olderMessagesControl = olderMessages.isPending ? (
    <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} style={tw`h-11`} />
  ) : (
    <Button label={t('chat.room.loadOlder')} variant="text" size="small" onPress={loadOlderMessages} />
  );

  return (
    <View style={tw`flex-1`}>
      <FlatList
        {...listProps}
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        ListFooterComponent={firstSequence > 0 ? olderMessagesControl : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`px-5 py-3`}
      />
      {!isAtLatest && (
        <IconButton
          icon={ArrowDown}
          label={t('chat.room.jumpToLatest')}
          unreadCount={
            messages.filter((message) =>
              isUnreadMessage(message, userId, Math.max(seenSequence, room.lastReadSequence)),
            ).length
          }
          onPress={scrollToLatest}
          style={tw`absolute bottom-3 right-3 bg-surface-raised shadow-md`}
        />
      )}
      {menu && (
        <MessageMenu
          {...menu}
          isOwn={menu.message.senderId === userId}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </View>
  );
}
