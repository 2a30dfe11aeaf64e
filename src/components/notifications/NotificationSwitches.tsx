import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TONES } from '../../constants/tones';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { useUpdateMe } from '../../services/account';
import { useIsOffline } from '../../store/connectivity';
import { useMember } from '../../store/session';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SwitchRow } from '../ui/SwitchRow';
import { NOTIFICATION_ICONS } from './notificationIcons';

const TOGGLES = [
  { field: 'notifyMessages', type: 'message' },
  { field: 'notifyJoins', type: 'join' },
  { field: 'notifyArtists', type: 'artist_event' },
  { field: 'notifyPriceAlerts', type: 'price_alert' },
] as const;

/** Shows the new value while it is saved, and the stored one again if saving fails. */
function NotificationSwitch({ field, type }: (typeof TOGGLES)[number]): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowWindow();
  const updateMe = useUpdateMe();
  const { icon, tone } = NOTIFICATION_ICONS[type];
  return (
    <SwitchRow
      title={t(`notifications.channels.${type}`)}
      subtitle={t(`notifications.settings.${field}`)}
      leading={!isNarrow && <IconTile icon={icon} color={TONES[tone].foreground} />}
      isOn={(updateMe.isPending ? updateMe.variables : member)?.[field] ?? false}
      isDisabled={isOffline || updateMe.isPending}
      onChange={(isOn) => updateMe.mutate({ [field]: isOn })}
    />
  );
}

export function NotificationSwitches(): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-1 px-4 py-2`}>
      {TOGGLES.map((toggle) => (
        <NotificationSwitch key={toggle.field} {...toggle} />
      ))}
    </Card>
  );
}
