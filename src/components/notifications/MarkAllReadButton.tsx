import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useMarkAllRead, useUnreadNotificationCount } from '../../services/notifications';
import { useIsOffline } from '../../store/connectivity';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** Below this width at the default text size, the label would wrap the screen's title. */
const MIN_WIDTH_FOR_LABEL = 360;

export function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const unreadCount = useUnreadNotificationCount();
  const isOffline = useIsOffline();
  const markAllRead = useMarkAllRead();
  if (unreadCount === 0) return null;

  const buttonProps = {
    label: t('notifications.markAllRead'),
    onPress: () => markAllRead.mutate(),
    isDisabled: isOffline,
  };
  if (width / fontScale < MIN_WIDTH_FOR_LABEL)
    return <IconButton {...buttonProps} icon={CheckCheck} color="accent" />;
  return <Button {...buttonProps} variant="text" size="small" style={tw.style(!isOffline && '-mr-3.5')} />;
}
