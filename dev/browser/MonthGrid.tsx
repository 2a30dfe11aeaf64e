import type { Dayjs } from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { IconButton } from '../../src/components/ui/IconButton';
import { Touchable } from '../../src/components/ui/Touchable';
import { useTheme } from '../../src/hooks/useTheme';
import type { DatePickerProps } from '../../src/platform/datePicker';
import { getIstanbulWallClock } from '../../src/utils/istanbulTime';

const DAYS_PER_WEEK = 7;
/** Always six weeks, so that the sheet keeps its height between months. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;

interface MonthGridProps extends Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  wallClock: Dayjs;
  onChange: (wallClock: Dayjs) => void;
}

/** Each day's accessibility label is its `YYYY-MM-DD` date. */
export function MonthGrid({ wallClock, onChange, minimumDate, maximumDate }: MonthGridProps): ReactElement {
  const { language } = useTranslation().i18n;
  const { tw } = useTheme();
  const [month, setMonth] = useState(wallClock.startOf('month').locale(language));
  const firstMonday = month.subtract((month.day() + 6) % DAYS_PER_WEEK, 'day');
  const days = Array.from({ length: CELL_COUNT }, (_, index) => firstMonday.add(index, 'day'));
  const cellStyle = tw.style('items-center justify-center', { width: '14.28%' });

  function isOutOfRange(day: Dayjs, unit: 'day' | 'month'): boolean {
    return (
      (minimumDate !== undefined && day.isBefore(getIstanbulWallClock(minimumDate), unit)) ||
      (maximumDate !== undefined && day.isAfter(getIstanbulWallClock(maximumDate), unit))
    );
  }

  function renderMonthButton(offset: -1 | 1): ReactElement {
    const targetMonth = month.add(offset, 'month');
    return (
      <IconButton
        icon={offset < 0 ? ChevronLeft : ChevronRight}
        label={offset < 0 ? 'Previous month' : 'Next month'}
        isDisabled={isOutOfRange(targetMonth, 'month')}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  function renderDay(day: Dayjs): ReactElement {
    const date = day.format('YYYY-MM-DD');
    const isSelected = day.isSame(wallClock, 'day');
    const isDisabled = isOutOfRange(day, 'day');
    const idleColor = day.isSame(month, 'month') ? 'text' : 'textMuted';
    return (
      <Touchable
        key={date}
        label={date}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(day.hour(wallClock.hour()).minute(wallClock.minute()))}
        style={[
          cellStyle,
          tw.style('h-11 rounded-chip', isSelected && 'bg-accent-fill', isDisabled && 'opacity-30'),
        ]}
      >
        <AppText
          isTabular
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onAccent' : idleColor}
        >
          {day.date()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-2`}>
        <AppText variant="cardTitle" style={tw`flex-1 capitalize`}>
          {month.format('MMMM YYYY')}
        </AppText>
        {renderMonthButton(-1)}
        {renderMonthButton(1)}
      </View>
      <View style={tw`flex-row flex-wrap`}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <AppText
            key={day.day()}
            variant="caption"
            color="textMuted"
            style={[cellStyle, tw`pb-1 text-center capitalize`]}
          >
            {day.format('dd')}
          </AppText>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}
