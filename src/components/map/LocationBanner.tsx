import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import type { LocationStatus } from '../../hooks/useUserLocation';
import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../utils/toast';
import { Banner, type BannerProps } from '../ui/Banner';

interface LocationBannerProps {
  status: LocationStatus | undefined;
  onLocate: () => void;
  onDismiss: () => void;
}

/** Says why the map does not show the user, and offers the one action that changes it. */
export function LocationBanner({ status, onLocate, onDismiss }: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { location } = usePlatform();
  if (status === undefined || status === 'available') return null;

  function getAction(): BannerProps['action'] {
    switch (status) {
      case 'undetermined':
        return { label: t('map.location.allow'), onPress: onLocate };
      case 'unavailable':
        return { label: t('common.retry'), onPress: onLocate };
      case 'denied':
      case 'servicesOff':
        return {
          label: t('map.location.settings'),
          onPress: () =>
            void location
              .openSettings(status)
              .catch(() => showToast('error', t('map.location.settingsFailed'))),
        };
      default:
        return undefined;
    }
  }

  const isInvitation = status === 'undetermined';
  return (
    <Banner
      icon={isInvitation ? LocateFixed : LocateOff}
      tone={isInvitation ? 'accent' : 'warning'}
      message={t(`map.location.${status}`)}
      action={getAction()}
      onDismiss={onDismiss}
      style={tw`mx-5 my-1`}
    />
  );
}
