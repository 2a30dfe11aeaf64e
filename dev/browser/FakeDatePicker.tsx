import type { Dayjs } from 'dayjs';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { Card } from '../../src/components/ui/Card';
import { DatePickerSheet } from '../../src/components/ui/DatePickerSheet';
import { IconButton } from '../../src/components/ui/IconButton';
import { useTheme } from '../../src/hooks/useTheme';
import type { DatePickerProps } from '../../src/platform/datePicker';
import { getInstantFromWallClock, getIstanbulWallClock } from '../../src/utils/istanbulTime';
import { MonthGrid } from './MonthGrid';

const TIME_UNITS = {
  hour: { step: 1, modulus: 24, format: 'HH' },
  minute: { step: 5, modulus: 60, format: 'mm' },
};

interface TimeStepperProps {
  unit: keyof typeof TIME_UNITS;
  wallClock: Dayjs;
  onChange: (wallClock: Dayjs) => void;
}

function TimeStepper({ unit, wallClock, onChange }: TimeStepperProps): ReactElement {
  const { tw } = useTheme();
  const { step, modulus, format } = TIME_UNITS[unit];
  const addToUnit = (delta: number): void =>
    onChange(wallClock.set(unit, (wallClock.get(unit) + delta + modulus) % modulus));
  return (
    <Card style={tw`flex-row items-center rounded-button`}>
      <IconButton icon={Minus} variant="plain" label={`Previous ${unit}`} onPress={() => addToUnit(-step)} />
      <AppText variant="heading" isTabular style={tw`min-w-8 text-center`}>
        {wallClock.format(format)}
      </AppText>
      <IconButton icon={Plus} variant="plain" label={`Next ${unit}`} onPress={() => addToUnit(step)} />
    </Card>
  );
}

/** Stands in for the system picker, which has no browser implementation. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { tw } = useTheme();
  return (
    <DatePickerSheet {...props}>
      {(draft, setDraft) => {
        const controlProps = {
          wallClock: getIstanbulWallClock(draft),
          onChange: (wallClock: Dayjs) => setDraft(getInstantFromWallClock(wallClock)),
        };
        return (
          <>
            <MonthGrid {...controlProps} minimumDate={props.minimumDate} maximumDate={props.maximumDate} />
            {props.mode === 'datetime' && (
              <View style={tw`flex-row items-center justify-center gap-2`}>
                <TimeStepper unit="hour" {...controlProps} />
                <AppText variant="heading">:</AppText>
                <TimeStepper unit="minute" {...controlProps} />
              </View>
            )}
          </>
        );
      }}
    </DatePickerSheet>
  );
}
