import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TONES } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import { navigationRef } from '../../navigators/navigationRef';
import { isNotificationRedundant } from '../../navigators/notificationTargets';
import { readNotification } from '../../services/notifications';
import { dismissBanner, requestTargetScreen, useNotificationStore } from '../../store/notifications';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { NOTIFICATION_ICONS } from './notificationIcons';

const VISIBLE_DURATION_MS = 5000;

/** Shows a push that arrives while the app is in the foreground. */
export function InAppBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { tw, colors, mode } = useTheme();
  const { top } = useSafeAreaInsets();
  const push = useNotificationStore((state) => state.bannerPush);

  useEffect(() => {
    if (!push) return;
    AccessibilityInfo.announceForAccessibility(`${push.title}, ${push.body}`);
    const timeout = setTimeout(dismissBanner, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [push]);

  // A push can arrive before the navigator mounts, or just before the user opens its screen.
  useEffect(() => {
    if (!push) return;
    const dismissIfRedundant = (): void => {
      if (isNotificationRedundant(push.target)) dismissBanner();
    };
    dismissIfRedundant();
    return navigationRef.addListener('state', dismissIfRedundant);
  }, [push]);

  if (!push) return null;
  const { groupKey, title, body, target } = push;
  const { icon: Icon, tone } = NOTIFICATION_ICONS[push.type];

  function openPush(): void {
    dismissBanner();
    void readNotification(groupKey);
    requestTargetScreen(target);
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      exiting={FadeOutUp.duration(150)}
      role="alert"
      style={[
        tw`absolute inset-x-3 flex-row items-center rounded-card border border-border pr-1 shadow-lg`,
        // A shadow is invisible in the dark theme, so a lighter surface lifts the banner.
        { top: top + 6, backgroundColor: mode === 'dark' ? colors.surfaceRaised : colors.surface },
      ]}
    >
      <Touchable
        label={`${title}, ${body}`}
        onPress={openPush}
        style={tw`flex-1 flex-row items-center gap-3 py-3 pl-3`}
      >
        <View
          style={[
            tw`h-11 w-11 items-center justify-center rounded-button`,
            { backgroundColor: colors[TONES[tone].background] },
          ]}
        >
          <Icon size={20} color={colors[TONES[tone].foreground]} />
        </View>
        <View style={tw`flex-1`}>
          <AppText weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon={X} variant="plain" label={t('common.close')} onPress={dismissBanner} />
    </Animated.View>
  );
}
