import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilterCity } from '../../hooks/useFilterQuery';
import { useTheme } from '../../hooks/useTheme';
import { useCityLabel } from '../../services/places';
import { updateFilters, useFiltersStore } from '../../store/filters';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { CityPickerSheet } from './CityPickerSheet';

/** The feed's city, under `caption`. Both lines are one target that opens the city picker. */
export function CitySwitch({ caption }: { caption: string }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const city = useFilterCity(
    'feed',
    useFiltersStore((filters) => filters.city),
  );
  const label = useCityLabel(city) ?? t('filters.country');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        label={t('filters.changeCity', { city: label })}
        onPress={() => setIsPickerOpen(true)}
        style={tw`min-h-11 max-w-full flex-row flex-wrap items-center gap-x-1`}
      >
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={tw`w-full`}>
          {caption}
        </AppText>
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={tw`max-w-4/5`}>
          {label}
        </AppText>
        <ChevronDown size={18} color={colors.accent} />
      </Touchable>
      <CityPickerSheet
        isOpen={isPickerOpen}
        selectedCity={city}
        noCityLabel={t('filters.allCities')}
        onSelect={(name) => updateFilters({ city: name })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
