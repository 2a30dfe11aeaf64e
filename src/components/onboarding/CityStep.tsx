import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities } from '../../services/places';
import { usePreferencesStore } from '../../store/preferences';
import { MascotHeading } from '../account/MascotHeading';
import { OptionGrid, OptionTile } from '../ui/OptionTile';
import { CityPickerSheet } from '../filters/CityPickerSheet';
import { SelectField } from '../ui/SelectField';
import { LicencePlate } from './LicencePlate';

/** Bundled, so that the step works without a connection. */
const SUGGESTED_CITIES = [
  { name: 'İstanbul', plateCode: '34' },
  { name: 'Ankara', plateCode: '06' },
  { name: 'İzmir', plateCode: '35' },
  { name: 'Antalya', plateCode: '07' },
  { name: 'Bursa', plateCode: '16' },
  { name: 'Eskişehir', plateCode: '26' },
];

function setHomeCity(homeCity: string | null): void {
  usePreferencesStore.setState({ homeCity });
}

export function CityStep(): ReactElement {
  const { t } = useTranslation();
  const homeCity = usePreferencesStore((state) => state.homeCity);
  const cities = useCities().data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getCityLabel = (name: string): string => cities?.find((city) => city.name === name)?.label ?? name;
  const isOtherCity = homeCity !== null && !SUGGESTED_CITIES.some(({ name }) => name === homeCity);

  return (
    <>
      <MascotHeading
        title={t('onboarding.city.title')}
        subtitle={t('onboarding.city.subtitle')}
        pose="searching"
      />
      <OptionGrid label={t('account.settings.homeCity')}>
        {SUGGESTED_CITIES.map(({ name, plateCode }) => (
          <OptionTile
            key={name}
            label={getCityLabel(name)}
            isSelected={name === homeCity}
            onPress={() => setHomeCity(name === homeCity ? null : name)}
          >
            <LicencePlate code={plateCode} />
          </OptionTile>
        ))}
      </OptionGrid>
      <SelectField
        label={t('onboarding.city.other')}
        value={isOtherCity ? getCityLabel(homeCity) : null}
        placeholder={t('filters.chooseCity')}
        icon={MapPin}
        trailingIcon={ChevronDown}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        isOpen={isPickerOpen}
        selectedCity={homeCity}
        noCityLabel={t('account.settings.noHomeCity')}
        onSelect={setHomeCity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
