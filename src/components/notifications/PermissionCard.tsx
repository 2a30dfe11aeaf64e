import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { usePlatform } from '../../platform/PlatformContext';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../services/notificationPermission';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Shown while the system does not allow notifications. */
export function PermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { notificationDisplay } = usePlatform();
  const permission = useNotificationPermission(notificationDisplay).data;
  if (!permission || permission === 'granted') return null;

  return (
    <Card style={tw`gap-2 px-4 pb-4 pt-2`}>
      <ListRow
        leading={<IconTile icon={BellOff} color="warning" />}
        title={t('notifications.permission.offTitle')}
        subtitle={t('notifications.permission.offMessage')}
      />
      {permission === 'denied' ? (
        <Button
          size="small"
          label={t('common.openSettings')}
          onPress={() => void notificationDisplay.openSystemSettings()}
        />
      ) : (
        <Button
          size="small"
          label={t('notifications.permission.allow')}
          onPress={() => void requestNotificationPermission(notificationDisplay)}
        />
      )}
    </Card>
  );
}
