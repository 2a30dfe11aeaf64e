import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MemberProfile } from '../../components/account/MemberProfile';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTheme } from '../../hooks/useTheme';
import { useMember } from '../../store/session';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const member = useMember();
  return (
    <Screen>
      <ScreenHeader title={t('account.profile.title')} isTab>
        <IconButton
          icon={Settings}
          label={t('account.settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      {member ? (
        <MemberProfile member={member} />
      ) : (
        <ScrollView contentContainerStyle={tw`grow`}>
          <SignInPrompt
            title={t('account.profile.visitorTitle')}
            message={t('account.profile.visitorMessage')}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
