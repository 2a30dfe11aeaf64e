import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatSummary } from '../../api/generated';
import { useChats } from '../../services/chats';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { RowListSkeleton } from '../ui/Skeleton';
import { ChatListRow } from './ChatListRow';
import { ConnectionBanner } from './ConnectionBanner';

export function ChatList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chats = useChats();
  const listRef = useRef<FlashListRef<ChatSummary>>(null);
  useScrollToTop(listRef);

  return (
    <>
      <ConnectionBanner savedAt={chats.dataUpdatedAt} />
      <PagedList
        listRef={listRef}
        query={chats}
        rows={chats.data}
        renderItem={({ item }) => <ChatListRow chat={item} userId={userId} />}
        keyExtractor={(chat) => chat.eventId}
        skeleton={<RowListSkeleton shape="card" />}
        empty={
          <EmptyState
            pose="chatting"
            title={t('chat.list.empty.title')}
            message={t('chat.list.empty.message')}
            action={{
              label: t('chat.list.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
            }}
          />
        }
      />
    </>
  );
}
