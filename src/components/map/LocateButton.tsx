import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserLocationState } from '../../hooks/useUserLocation';
import { IconButton } from '../ui/IconButton';

export function LocateButton({
  location,
  onPress,
}: {
  location: UserLocationState;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isBlocked = location.status === 'denied' || location.status === 'servicesOff';
  return (
    <IconButton
      icon={isBlocked ? LocateOff : LocateFixed}
      label={t('map.locate')}
      isDisabled={location.isLocating}
      onPress={onPress}
    />
  );
}
