import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { useMarkAllRead, useUnreadNotificationCount } from '../../services/notifications';
import { useIsOffline } from '../../store/connectivity';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const unreadCount = useUnreadNotificationCount();
  const isOffline = useIsOffline();
  const markAllRead = useMarkAllRead();
  if (unreadCount === 0) return null;

  const buttonProps = {
    label: t('notifications.markAllRead'),
    onPress: () => markAllRead.mutate(),
    isDisabled: isOffline,
  };
  if (isNarrow) return <IconButton {...buttonProps} icon={CheckCheck} color="accent" />;
  return <Button {...buttonProps} variant="text" size="small" style={tw`-mr-3.5 bg-transparent`} />;
}
