import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useTheme } from '../../../hooks/useTheme';
import type { DatePickerProps } from '../../../platform/datePicker';
import { usePlatform } from '../../../platform/PlatformContext';
import { SelectField } from '../../ui/SelectField';

interface DateTimeFieldProps {
  label: string;
  icon: LucideIcon;
  value: Date | null;
  error?: string;
  picker: Omit<DatePickerProps, 'isOpen' | 'mode' | 'title' | 'onClose'>;
}

/** Two of them share a row, and stack on a narrow phone. */
export function DateTimeField({ value, picker, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const { DatePicker } = usePlatform();
  const isNarrow = useIsNarrowWindow();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={value && formatDate(value, 'dayMonthTime')}
        placeholder={t('meetups.form.noEnd')}
        onPress={openPicker}
        style={tw.style('grow', isNarrow ? 'basis-full' : 'basis-38')}
      />
      <DatePicker
        {...picker}
        isOpen={isOpen}
        mode="datetime"
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
