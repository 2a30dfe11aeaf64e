import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api/generated';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTheme } from '../../hooks/useTheme';
import { useUpdateMe } from '../../services/account';
import { useChangeFavourite, useFavouriteState } from '../../services/favourites';
import { confirmAction } from '../../store/confirmation';
import { useIsOffline } from '../../store/connectivity';
import { useMember, useSessionStore } from '../../store/session';
import { playSelectionHaptic } from '../../utils/haptics';
import { SwitchRow } from '../ui/SwitchRow';

/** On only when an alert would arrive, which also needs the account's price alert setting. */
export function PriceAlertSwitch({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requireMember = useRequireMember();
  const isOffline = useIsOffline();
  const isOffInSettings = useMember()?.notifyPriceAlerts === false;
  const state = useFavouriteState(event.id);
  const { mutate: changeFavourite } = useChangeFavourite();
  const { mutate: updateMe } = useUpdateMe();

  async function changeAlert(isEnabled: boolean): Promise<void> {
    playSelectionHaptic();
    const sendChange = (): void =>
      changeFavourite({ eventId: event.id, action: isEnabled ? 'enableAlert' : 'disableAlert' });
    // Read from the store, because a visitor has signed in since this render.
    if (!isEnabled || useSessionStore.getState().session?.user.notifyPriceAlerts) return sendChange();
    const isConfirmed = await confirmAction({
      title: t('discovery.priceAlert.enableTitle'),
      message: t('discovery.priceAlert.enableMessage'),
      confirmLabel: t('discovery.priceAlert.enable'),
    });
    if (isConfirmed) updateMe({ notifyPriceAlerts: true }, { onSuccess: sendChange });
  }

  function getNote(): string | undefined {
    if (isOffline) return t('discovery.priceAlert.offline');
    return isOffInSettings ? t('discovery.priceAlert.offInSettings') : undefined;
  }

  return (
    <SwitchRow
      title={t(event.isSoldOut ? 'discovery.priceAlert.backOnSale' : 'discovery.priceAlert.priceDrop')}
      subtitle={getNote()}
      leading={<BellRing size={19} color={colors.accent} />}
      isOn={state?.hasPriceAlert === true && !isOffInSettings}
      isDisabled={isOffline}
      onChange={(isEnabled) => requireMember(() => void changeAlert(isEnabled))}
    />
  );
}
