import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFilterQuery } from '../../hooks/useFilterQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { createFilterForm, parseFilterForm, type FilterForm } from '../../schemas/filterForm';
import { useEventCount } from '../../services/events';
import { DEFAULT_FILTERS, updateFilters, useFiltersStore, type FilterScope } from '../../store/filters';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { CategoryField } from './CategoryField';
import { CityField } from './CityField';
import { DateField } from './DateField';
import { PriceField } from './PriceField';

const COUNT_DELAY_MS = 200;

interface FilterSheetProps {
  scope: FilterScope;
  isOpen: boolean;
  onClose: () => void;
}

interface FilterFooterProps {
  scope: FilterScope;
  control: Control<FilterForm>;
  onReset: () => void;
  onClose: () => void;
}

function FilterFooter({ scope, control, onReset, onClose }: FilterFooterProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatNumber } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const form = useWatch({ control }) as FilterForm;
  const { filters } = parseFilterForm(form);
  const countedFilters = parseFilterForm(useDebouncedValue(form, COUNT_DELAY_MS)).filters;
  const { data: count } = useEventCount(useFilterQuery(scope, countedFilters), countedFilters !== null);
  const hasCount = filters !== null && countedFilters !== null && count !== undefined;

  function applyFilters(): void {
    if (filters) updateFilters(filters);
    onClose();
  }

  return (
    <BottomBar>
      {isNarrow ? (
        <IconButton
          icon={RotateCcw}
          label={t('filters.reset')}
          onPress={onReset}
          style={tw`h-13 w-13 rounded-button border-0 bg-surface-raised`}
        />
      ) : (
        <Button label={t('filters.reset')} variant="secondary" onPress={onReset} style={tw`px-4`} />
      )}
      <Button
        label={
          hasCount ? t('filters.showCount', { count, total: formatNumber(count) }) : t('filters.showEvents')
        }
        isDisabled={!filters}
        onPress={applyFilters}
        style={tw`flex-1 px-3`}
      />
    </BottomBar>
  );
}

/** Edits a draft, which reaches the Feed and the Map only through the main button. */
export function FilterSheet({ scope, isOpen, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { control, reset } = useForm<FilterForm>({ defaultValues: createFilterForm(DEFAULT_FILTERS) });

  useEffect(() => {
    if (isOpen) reset(createFilterForm(useFiltersStore.getState()));
  }, [isOpen, reset]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('filters.title')}
      isFullHeight
      hasTrailingInput
      footer={
        <FilterFooter
          scope={scope}
          control={control}
          onReset={() => reset(createFilterForm(DEFAULT_FILTERS))}
          onClose={onClose}
        />
      }
    >
      <View style={tw`gap-4`}>
        <CategoryField control={control} />
        <DateField control={control} />
        <CityField control={control} scope={scope} />
        <PriceField control={control} />
      </View>
    </Sheet>
  );
}
