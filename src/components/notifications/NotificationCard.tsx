import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotificationItem } from '../../api/generated';
import { TONES } from '../../constants/tones';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { readNotification } from '../../services/notifications';
import { requestTargetScreen } from '../../store/notifications';
import { EventImage } from '../event/EventImage';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { NOTIFICATION_ICONS } from './notificationIcons';

export function NotificationCard({ notification }: { notification: NotificationItem }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatAge } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { title, body, read: isRead } = notification;
  const { icon: Icon, tone } = NOTIFICATION_ICONS[notification.change ?? notification.type];
  const age = formatAge(notification.createdAt);

  function openNotification(): void {
    if (!isRead) void readNotification(notification.groupKey);
    requestTargetScreen(notification.target);
  }

  return (
    <Touchable
      label={[!isRead && t('notifications.unread'), title, body, age].filter(Boolean).join(', ')}
      onPress={openNotification}
      style={tw.style(
        'mx-5 mb-2 flex-row gap-3 rounded-card border p-3',
        isNarrow ? 'items-start' : 'items-center',
        isRead ? 'border-transparent' : 'border-border bg-surface',
      )}
    >
      <View>
        <EventImage
          imageUrl={notification.imageUrl}
          category={notification.category}
          style={tw`h-13 w-13 rounded-button`}
        />
        <View
          style={[
            tw.style(
              'absolute -bottom-1.5 -right-1.5 h-7 w-7 items-center justify-center rounded-full border-2',
              isRead ? 'border-background' : 'border-surface',
            ),
            { backgroundColor: colors[TONES[tone].background] },
          ]}
        >
          <Icon size={13} color={colors[TONES[tone].foreground]} />
        </View>
      </View>
      <View style={tw.style('flex-1 pl-0.5', isNarrow ? 'gap-1' : 'flex-row gap-2')}>
        <View style={tw.style('gap-0.5', !isNarrow && 'flex-1')}>
          <AppText weight="semibold" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {body}
          </AppText>
        </View>
        <View style={tw.style('gap-2', isNarrow ? 'flex-row items-center' : 'items-end pt-0.5')}>
          <AppText variant="caption" color="textMuted" isTabular>
            {age}
          </AppText>
          {!isRead && <View style={tw`h-2 w-2 rounded-full bg-accent`} />}
        </View>
      </View>
    </Touchable>
  );
}
