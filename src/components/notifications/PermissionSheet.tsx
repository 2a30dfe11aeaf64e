import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import {
  claimPermissionExplanation,
  requestNotificationPermission,
} from '../../services/notificationPermission';
import { useNotificationStore } from '../../store/notifications';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';

/** Explains the permission after the first joined or created meetup, before the system asks for it. */
export function PermissionSheet(): ReactElement {
  const { t } = useTranslation();
  const { notificationDisplay } = usePlatform();
  const hasNewAttendance = useNotificationStore((state) => state.hasNewAttendance);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (hasNewAttendance) void claimPermissionExplanation(notificationDisplay).then(setIsOpen);
  }, [hasNewAttendance, notificationDisplay]);

  function requestPermission(): void {
    setIsOpen(false);
    void requestNotificationPermission(notificationDisplay);
  }

  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <EmptyState
        isCompact
        pose="chatting"
        title={t('notifications.permission.title')}
        message={t('notifications.permission.message')}
      />
      <Button label={t('notifications.permission.allow')} onPress={requestPermission} />
      <Button label={t('notifications.permission.notNow')} variant="text" onPress={() => setIsOpen(false)} />
    </Sheet>
  );
}
