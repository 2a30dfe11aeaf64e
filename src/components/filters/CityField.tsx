import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFilterCity } from '../../hooks/useFilterQuery';
import type { FilterForm } from '../../schemas/filterForm';
import { useCityLabel } from '../../services/places';
import type { FilterScope } from '../../store/filters';
import { SelectField } from '../ui/SelectField';
import { CityPickerSheet } from './CityPickerSheet';

export function CityField({
  control,
  scope,
}: {
  control: Control<FilterForm>;
  scope: FilterScope;
}): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'cityChoice' }).field;
  const city = useFilterCity(scope, value.city);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('filters.city')}
        value={useCityLabel(city)}
        placeholder={t('filters.allCities')}
        icon={MapPin}
        trailingIcon={ChevronDown}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        isOpen={isPickerOpen}
        selectedCity={city}
        noCityLabel={t('filters.allCities')}
        onSelect={(name) => onChange({ city: name })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
