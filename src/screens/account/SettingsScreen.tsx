import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppearanceSetting } from '../../components/settings/AppearanceSetting';
import { DataSourcesSetting } from '../../components/settings/DataSourcesSetting';
import { HomeCitySetting } from '../../components/settings/HomeCitySetting';
import { InterestsSetting } from '../../components/settings/InterestsSetting';
import { LanguageSetting } from '../../components/settings/LanguageSetting';
import { MemberSettings } from '../../components/settings/MemberSettings';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { useTheme } from '../../hooks/useTheme';
import { signOut } from '../../services/signOut';
import { confirmAction } from '../../store/confirmation';
import { useMember } from '../../store/session';

const LEGAL_PAGES = [
  { document: 'terms', icon: FileText },
  { document: 'privacy', icon: ShieldCheck },
  { document: 'account-deletion', icon: Info },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const member = useMember();
  const openLegalPage = useOpenLegalPage();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen>
      <ScreenHeader title={t('account.settings.title')} />
      {member && <OfflineBanner message={t('account.offline')} />}
      <ScrollView contentContainerStyle={tw.style('-mt-3 px-5', { paddingBottom: bottom + 16 })}>
        <SettingsSection title={t('account.settings.account')}>
          {member ? (
            <MemberSettings member={member} />
          ) : (
            <ListRow
              icon={LogIn}
              title={t('account.signIn.action')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </SettingsSection>
        <SettingsSection title={t('account.settings.preferences')}>
          <InterestsSetting />
          <HomeCitySetting />
          <LanguageSetting />
          <AppearanceSetting />
        </SettingsSection>
        <SettingsSection title={t('account.settings.about')}>
          {LEGAL_PAGES.map(({ document, icon }) => (
            <ListRow
              key={document}
              icon={icon}
              title={t(`account.legal.${document}`)}
              onPress={() => openLegalPage(document)}
            />
          ))}
          <DataSourcesSetting />
        </SettingsSection>
        {member && (
          <Card style={tw`mt-5 px-3.5 py-1.5`}>
            <ListRow
              icon={LogOut}
              title={t('account.signOut.action')}
              trailing={null}
              onPress={() => void confirmSignOut()}
            />
            <ListRow
              icon={Trash}
              title={t('account.deletion.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Card>
        )}
        <AppText variant="caption" color="textMuted" style={tw`pt-5 text-center`}>
          {t('account.settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
