import TurkishLira from 'lucide-react-native/icons/turkish-lira';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { formatPriceInput, parseFilterForm, type FilterForm } from '../../schemas/filterForm';
import { Chip, ChipGroup } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { TextField } from '../ui/TextField';

const PRESET_MAXIMUMS_KURUS = [0, 30_000, 75_000];
const MAX_INPUT_LENGTH = 16;

export function PriceField({ control }: { control: Control<FilterForm> }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatPrice } = useFormatters();
  const fields = {
    priceMin: useController({ control, name: 'priceMin' }).field,
    priceMax: useController({ control, name: 'priceMax' }).field,
  };
  const { filters, errors } = parseFilterForm(useWatch({ control }) as FilterForm);
  const error = errors.priceMin ?? errors.priceMax;

  function renderInput(name: keyof typeof fields, placeholder: string): ReactElement {
    return (
      <TextField
        label={t(`filters.${name}`)}
        placeholder={placeholder}
        icon={TurkishLira}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={MAX_INPUT_LENGTH}
        value={fields[name].value}
        onChangeText={fields[name].onChange}
        isInvalid={errors[name] !== undefined}
        style={tw`flex-1`}
      />
    );
  }

  function setMaximumOnly(kurus: number | null): void {
    fields.priceMin.onChange('');
    fields.priceMax.onChange(formatPriceInput(kurus));
  }

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row gap-3`}>
        {renderInput('priceMin', '0')}
        {renderInput('priceMax', t('filters.noLimit'))}
      </View>
      {error && <FieldError message={t(`filters.errors.${error}`)} />}
      <ChipGroup>
        {PRESET_MAXIMUMS_KURUS.map((kurus) => {
          const isSelected = filters?.priceMaxKurus === kurus && !filters.priceMinKurus;
          return (
            <Chip
              key={kurus}
              label={kurus === 0 ? t('common.free') : t('filters.upTo', { price: formatPrice(kurus) })}
              isSelected={isSelected}
              onPress={() => setMaximumOnly(isSelected ? null : kurus)}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}
