import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

/** Takes the place of member-only content for a visitor. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('account.signIn.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
