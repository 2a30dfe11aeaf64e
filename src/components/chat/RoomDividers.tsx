import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage } from '../../api/generated';
import { TONES, type Tone } from '../../constants/tones';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { getMessageText } from '../../i18n/chatText';
import { isPhoneOnIstanbulTime } from '../../utils/istanbulTime';
import { AppText } from '../ui/AppText';

const SYSTEM_LINE_STYLES: Record<NonNullable<ChatMessage['systemCode']>, { icon: LucideIcon; tone: Tone }> = {
  joined: { icon: UserPlus, tone: 'meetup' },
  left: { icon: UserMinus, tone: 'neutral' },
  removed: { icon: UserMinus, tone: 'neutral' },
  time_changed: { icon: Clock, tone: 'warning' },
  place_changed: { icon: MapPin, tone: 'warning' },
  cancelled: { icon: CalendarX, tone: 'danger' },
  point_confirmed: { icon: MapPinCheck, tone: 'accent' },
};

export const DaySeparator = memo(function DaySeparator({ createdAt }: { createdAt: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const day = useFormatters().formatDay(createdAt, 'longDay');
  return (
    <AppText
      role="heading"
      variant="caption"
      color="textMuted"
      style={tw`mt-3 self-center rounded-lg bg-background px-2.5 text-center`}
    >
      {isPhoneOnIstanbulTime() ? day : `${day} · ${t('common.istanbulTime')}`}
    </AppText>
  );
});

export const UnreadDivider = memo(function UnreadDivider({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center pt-3`}>
      <View style={tw`h-px flex-1 bg-border`} />
      <AppText variant="caption" weight="medium" color="accent" style={tw`shrink bg-background px-2.5`}>
        {t('chat.room.newMessages', { count })}
      </AppText>
      <View style={tw`h-px flex-1 bg-border`} />
    </View>
  );
});

/** Unlike Tag, it wraps: the line holds a name of any length. */
export const SystemLine = memo(function SystemLine({
  message,
  isOwn,
}: {
  message: ChatMessage;
  isOwn: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  if (!message.systemCode) return null;
  const { icon: Icon, tone } = SYSTEM_LINE_STYLES[message.systemCode];
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        tw`mt-2.5 max-w-full flex-row items-center gap-1.5 self-center rounded-lg px-2.5 py-1`,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon size={13} color={colors[foreground]} />
      <AppText variant="tag" color={foreground} style={tw`shrink`}>
        {getMessageText(message, isOwn, t)}
      </AppText>
    </View>
  );
});
