import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EventDetail } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { usePlatform } from '../../platform/PlatformContext';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { BackButton } from '../ui/ScreenHeader';

interface EventDetailHeaderProps {
  event: EventDetail;
  /** The gallery has scrolled away, so the header is opaque and shows the title. */
  isCollapsed: boolean;
}

export function EventDetailHeader({ event, isCollapsed }: EventDetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const { shareLink } = usePlatform();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(isCollapsed ? 1 : 0, { duration: 150 }) }),
    [isCollapsed],
  );

  const variant = isCollapsed ? 'surface' : 'overImage';
  const date = formatDate(event.startsAt, 'longDateTime');

  return (
    <View
      style={[
        tw`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-5 pb-2`,
        { paddingTop: top + 8 },
      ]}
      pointerEvents={isCollapsed ? 'auto' : 'box-none'}
    >
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <Animated.View
        pointerEvents="none"
        style={[StyleSheet.absoluteFill, tw`border-b border-border bg-background`, backgroundStyle]}
      />
      <BackButton variant={variant} />
      <View pointerEvents="none" style={tw`flex-1 pl-1`}>
        {isCollapsed && (
          <>
            <AppText variant="cardTitle" numberOfLines={1}>
              {event.title}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {date}
            </AppText>
          </>
        )}
      </View>
      {!isCollapsed && (
        <IconButton
          icon={Share}
          label={t('event.share')}
          variant={variant}
          onPress={() => void shareLink(`${event.title} · ${date}`, event.shareUrl)}
        />
      )}
      <FavouriteButton event={event} variant={variant} />
    </View>
  );
}
