import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../components/ui/FormLayout';
import { LegalLinks } from '../../components/account/LegalLinks';
import { StatementRow } from '../../components/account/StatementRow';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextField } from '../../components/ui/TextField';
import { useTheme } from '../../hooks/useTheme';
import { useDeleteAccount } from '../../services/account';
import { useSessionStore } from '../../store/session';
import { matchesConfirmationWord } from '../../utils/matchesConfirmationWord';

const EFFECTS = [
  { key: 'profile', icon: UserX },
  { key: 'meetups', icon: CalendarX },
  { key: 'messages', icon: MessageCircle },
] as const;
const SUSPENDED_USER_EFFECTS = [EFFECTS[0], { key: 'suspended', icon: Ban }] as const;

/** `onBack` is for the suspension screen, which shows this one outside the navigator. */
export function DeleteAccountScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isSuspended = useSessionStore((state) => state.suspension !== null);
  const deleteAccount = useDeleteAccount();
  const [typedWord, setTypedWord] = useState('');
  const [shouldEraseMessages, setShouldEraseMessages] = useState(false);
  const word = t('account.deletion.word');

  return (
    <Screen>
      <ScreenHeader title={t('account.deletion.title')} onBack={onBack} />
      <FormLayout
        submitButton={{
          label: t('account.deletion.submit'),
          variant: 'danger',
          isDisabled: !matchesConfirmationWord(typedWord, word),
          isLoading: deleteAccount.isPending,
          onPress: () => deleteAccount.mutate({ shouldEraseMessages }),
        }}
      >
        <Card style={tw`gap-3 p-4`}>
          <AppText role="heading" variant="cardTitle" color="danger">
            {t('account.deletion.warning')}
          </AppText>
          {(isSuspended ? SUSPENDED_USER_EFFECTS : EFFECTS).map(({ key, icon }) => (
            <StatementRow
              key={key}
              icon={icon}
              color="danger"
              text={t(`account.deletion.effects.${key}`, { name: t('common.deletedUser') })}
            />
          ))}
        </Card>
        <CheckboxRow
          label={t('account.deletion.eraseMessages')}
          isChecked={shouldEraseMessages}
          onChange={setShouldEraseMessages}
        />
        <TextField
          label={t('account.deletion.wordLabel', { word })}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        <LegalLinks documents={['account-deletion']} />
      </FormLayout>
    </Screen>
  );
}
