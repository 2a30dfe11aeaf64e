import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock1 from 'lucide-react-native/icons/clock-1';
import Clock8 from 'lucide-react-native/icons/clock-8';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MuteDuration } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useRoomMute, useSetRoomMute } from '../../services/notifications';
import { useIsOffline } from '../../store/connectivity';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const MUTE_OPTIONS = [
  { duration: 'one_hour', icon: Clock1 },
  { duration: 'eight_hours', icon: Clock8 },
  { duration: 'indefinite', icon: BellOff },
] as const;
const UNMUTE_OPTION = { duration: null, icon: Bell };

export function RoomMuteButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isMuted, endsAt } = useRoomMute(eventId).data ?? { isMuted: false, endsAt: null };
  const setRoomMute = useSetRoomMute(eventId);

  const mutedLabel = endsAt
    ? t('notifications.mute.mutedUntil', { time: formatDate(endsAt, 'time') })
    : t('notifications.mute.muted');
  const label = isMuted ? mutedLabel : t('notifications.mute.title');
  const options = isMuted ? [UNMUTE_OPTION, ...MUTE_OPTIONS] : MUTE_OPTIONS;

  function chooseDuration(duration: MuteDuration | null): void {
    setIsSheetOpen(false);
    setRoomMute.mutate(duration);
  }

  return (
    <>
      <IconButton
        icon={isMuted ? BellOff : Bell}
        color={isMuted ? 'warning' : undefined}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
        <AppText color="textMuted" style={tw`pb-2`}>
          {t(isOffline ? 'notifications.mute.offline' : 'notifications.mute.note')}
        </AppText>
        {!isOffline &&
          options.map(({ duration, icon }) => (
            <ListRow
              key={duration ?? 'unmute'}
              title={t(`notifications.mute.${duration ?? 'unmute'}`)}
              icon={icon}
              trailing={null}
              onPress={() => chooseDuration(duration)}
            />
          ))}
      </Sheet>
    </>
  );
}
