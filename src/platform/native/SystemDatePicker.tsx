import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DatePickerSheet } from '../../components/ui/DatePickerSheet';
import { useTheme } from '../../hooks/useTheme';
import { ISTANBUL_TIME_ZONE } from '../../utils/istanbulTime';
import type { DatePickerProps } from '../datePicker';

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { i18n } = useTranslation();
  const { tw, colors, mode: themeMode } = useTheme();
  return (
    <DatePickerSheet {...props}>
      {(draft, setDraft) => (
        <DateTimePicker
          testID="system-date-picker"
          display="inline"
          mode={props.mode}
          value={draft}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onValueChange={(_event, date) => setDraft(date)}
          timeZoneName={ISTANBUL_TIME_ZONE}
          locale={i18n.language}
          themeVariant={themeMode}
          accentColor={colors.accent}
          style={tw`self-center`}
        />
      )}
    </DatePickerSheet>
  );
}

/** Android has no combined control, so `datetime` opens the date dialog and then the time dialog. */
function AndroidDatePicker(props: DatePickerProps): null {
  const { t } = useTranslation();
  const { isOpen, mode, value, minimumDate, maximumDate, onConfirm, clearAction, onClose } = props;

  const openDateDialog = useEffectEvent(() => {
    const sharedOptions = {
      timeZoneName: ISTANBUL_TIME_ZONE,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onDismiss: onClose,
      onError: onClose,
    } satisfies Partial<AndroidNativeProps>;

    function confirmValue(_event: unknown, date: Date): void {
      onConfirm(date);
      onClose();
    }

    function openTimeDialog(_event: unknown, date: Date): void {
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: 'time',
        value: date,
        is24Hour: true,
        onValueChange: confirmValue,
      });
    }

    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: mode === 'date' ? confirmValue : openTimeDialog,
      neutralButton: clearAction && { label: clearAction.label },
      onNeutralButtonPress() {
        clearAction?.onPress();
        onClose();
      },
    });
  });

  useEffect(() => {
    if (isOpen) openDateDialog();
  }, [isOpen]);
  return null;
}

export const SystemDatePicker: ComponentType<DatePickerProps> =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
