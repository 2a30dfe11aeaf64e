import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { usePlatform } from '../../platform/PlatformContext';
import type { FilterForm } from '../../schemas/filterForm';
import { DATE_PRESETS, getIstanbulNoon, resolveDateFilter, type DateRange } from '../../utils/dateFilter';
import { getIstanbulDate } from '../../utils/istanbulTime';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SelectField } from '../ui/SelectField';

const RANGE_ENDS = ['dateFrom', 'dateTo'] as const;

function DateRangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const { DatePicker } = usePlatform();
  const [editedEnd, setEditedEnd] = useState<keyof DateRange>('dateFrom');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(end: keyof DateRange): void {
    setEditedEnd(end);
    setIsPickerOpen(true);
  }

  /** A date beyond the other end moves that end too. */
  function selectDate(instant: Date): void {
    const date = getIstanbulDate(instant);
    const nextRange = { ...range, [editedEnd]: date };
    onChange(nextRange.dateFrom <= nextRange.dateTo ? nextRange : { dateFrom: date, dateTo: date });
  }

  return (
    <View style={tw`flex-row gap-3`}>
      {RANGE_ENDS.map((end) => (
        <SelectField
          key={end}
          label={t(`filters.${end}`)}
          value={formatDate(getIstanbulNoon(range[end]), 'shortDate')}
          placeholder={t('filters.chooseDates')}
          onPress={() => openPicker(end)}
          style={tw`flex-1`}
        />
      ))}
      <DatePicker
        isOpen={isPickerOpen}
        mode="date"
        title={t(`filters.${editedEnd}`)}
        value={getIstanbulNoon(range[editedEnd])}
        minimumDate={new Date()}
        onConfirm={selectDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

export function DateField({ control }: { control: Control<FilterForm> }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'date' }).field;
  const range = typeof value === 'object' ? value : null;
  return (
    <Field label={t('filters.date')}>
      <ChipGroup>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`filters.presets.${preset}`)}
            isSelected={value === preset}
            onPress={() => onChange(value === preset ? null : preset)}
          />
        ))}
        <Chip
          label={t('filters.chooseDates')}
          icon={Calendar}
          isSelected={range !== null}
          onPress={() => onChange(range ? null : resolveDateFilter(value ?? 'tonight'))}
        />
      </ChipGroup>
      {range && <DateRangeFields range={range} onChange={onChange} />}
    </Field>
  );
}
