import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotificationSwitches } from '../../components/notifications/NotificationSwitches';
import { PermissionCard } from '../../components/notifications/PermissionCard';
import { AppText } from '../../components/ui/AppText';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTheme } from '../../hooks/useTheme';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <OfflineBanner message={t('account.offline')} />
      <ScrollView contentContainerStyle={tw.style('gap-3 px-5 pt-2', { paddingBottom: bottom + 20 })}>
        <PermissionCard />
        <NotificationSwitches />
        <AppText variant="caption" color="textMuted" style={tw`px-1`}>
          {t('notifications.settings.note')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
