import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationTab } from '../../api/generated';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { MarkAllReadButton } from '../../components/notifications/MarkAllReadButton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useMember } from '../../store/session';

const TABS: NotificationTab[] = ['all', 'messages', 'joins', 'events'];

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const [selectedTab, setSelectedTab] = useState<NotificationTab>('all');

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')}>
        <MarkAllReadButton />
      </ScreenHeader>
      {member ? (
        <>
          <ChipRow>
            {TABS.map((tab) => (
              <Chip
                key={tab}
                label={t(`notifications.tabs.${tab}`)}
                isSelected={tab === selectedTab}
                onPress={() => setSelectedTab(tab)}
              />
            ))}
          </ChipRow>
          <NotificationList key={selectedTab} tab={selectedTab} />
        </>
      ) : (
        <SignInPrompt
          pose="chatting"
          title={t('notifications.permission.title')}
          message={t('notifications.signInMessage')}
        />
      )}
    </Screen>
  );
}
