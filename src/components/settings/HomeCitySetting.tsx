import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAccountReadOnly, useSavePreferences } from '../../services/account';
import { useCityLabel } from '../../services/places';
import { usePreferencesStore } from '../../store/preferences';
import { CityPickerSheet } from '../filters/CityPickerSheet';
import { ListRow } from '../ui/ListRow';

export function HomeCitySetting(): ReactElement {
  const { t } = useTranslation();
  const savedCity = usePreferencesStore((state) => state.homeCity);
  const savePreferences = useSavePreferences();
  const isReadOnly = useIsAccountReadOnly();
  const [isOpen, setIsOpen] = useState(false);
  const noCityLabel = t('account.settings.noHomeCity');
  return (
    <>
      <ListRow
        icon={MapPin}
        title={t('account.settings.homeCity')}
        subtitle={useCityLabel(savedCity) ?? noCityLabel}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      <CityPickerSheet
        isOpen={isOpen}
        selectedCity={savedCity}
        noCityLabel={noCityLabel}
        onSelect={(homeCity) => savePreferences.mutate({ homeCity })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
