import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatList } from '../../components/chat/ChatList';
import { ChatSignInPrompt } from '../../components/chat/ChatSignInPrompt';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useMember } from '../../store/session';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Screen>
      <ScreenHeader isTab title={t('common.tabs.Chats')} />
      {member ? <ChatList userId={member.id} /> : <ChatSignInPrompt />}
    </Screen>
  );
}
