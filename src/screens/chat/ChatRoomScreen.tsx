import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatSignInPrompt } from '../../components/chat/ChatSignInPrompt';
import { Room } from '../../components/chat/Room';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigators/types';
import { useMember } from '../../store/session';

const KEYBOARD_GAP = 12;

export function ChatRoomScreen({ route }: Pick<ScreenProps<'ChatRoom'>, 'route'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const member = useMember();

  // The offset lets the keyboard cover the composer's padding for the home indicator.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.min(KEYBOARD_GAP - bottom, 0)}
      style={tw`flex-1 bg-surface`}
    >
      <Screen>
        {member ? (
          <Room key={eventId} eventId={eventId} userId={member.id} />
        ) : (
          <>
            <ScreenHeader title={t('chat.room.title')} />
            <ChatSignInPrompt />
          </>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
