import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { useCities } from '../../services/places';
import { foldText } from '../../utils/foldText';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { RowListSkeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

interface CityPickerSheetProps {
  isOpen: boolean;
  /** A city's `name`. */
  selectedCity: string | null;
  /** The label of the first row, which selects null. Without it a city is required. */
  noCityLabel?: string;
  /** Followed by `onClose`. */
  onSelect: (cityName: string | null) => void;
  onClose: () => void;
}

function CityRow({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={tw`min-h-13 flex-row items-center justify-between border-b border-border px-1`}
    >
      <AppText
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'accent' : 'text'}
        style={tw`shrink`}
      >
        {label}
      </AppText>
      {isSelected && <Check size={20} color={colors.accent} />}
    </Touchable>
  );
}

function CityList({
  selectedCity,
  noCityLabel,
  onSelect,
  onClose,
}: Omit<CityPickerSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const cities = useCities();
  const [text, setText] = useState('');
  const query = foldText(text);

  function renderRow(name: string | null, label: string): ReactElement {
    function selectCity(): void {
      onSelect(name);
      onClose();
    }
    return <CityRow key={name} label={label} isSelected={name === selectedCity} onPress={selectCity} />;
  }

  return (
    <>
      <SearchField label={t('filters.searchCity')} value={text} onChangeText={setText} style={tw`pb-2`} />
      {noCityLabel && query === '' ? renderRow(null, noCityLabel) : null}
      <QueryContent query={cities} skeleton={<RowListSkeleton />}>
        {(items) => {
          const matches = items.filter(({ name, label }) => foldText(`${name} ${label}`).includes(query));
          if (matches.length === 0)
            return <EmptyState isCompact pose="worried" title={t('filters.noCityFound')} />;
          return matches.map(({ name, label }) => renderRow(name, label));
        }}
      </QueryContent>
    </>
  );
}

export function CityPickerSheet({ isOpen, ...listProps }: CityPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={listProps.onClose} title={t('filters.chooseCity')} isFullHeight>
      <CityList {...listProps} />
    </Sheet>
  );
}
