import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../account/SignInPrompt';

export function ChatSignInPrompt(): ReactElement {
  const { t } = useTranslation();
  return <SignInPrompt pose="chatting" title={t('chat.signIn.title')} message={t('chat.signIn.message')} />;
}
