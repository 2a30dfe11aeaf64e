import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_MS, HOUR_MS } from '../../../constants/durations';
import { useTheme } from '../../../hooks/useTheme';
import { MEETUP_LIMITS, type MeetupFormValues } from '../../../schemas/meetup';
import { shiftSchedule } from '../../../schemas/meetupDraft';
import { isPhoneOnIstanbulTime } from '../../../utils/istanbulTime';
import { AppText } from '../../ui/AppText';
import { DateTimeField } from './DateTimeField';

const SUGGESTED_DURATION_MS = 2 * HOUR_MS;

function addDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() + dayCount * DAY_MS);
}

export function ScheduleFields(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { control, setValue, trigger } = useFormContext<MeetupFormValues>();
  const { errors } = useFormState({ control });
  const [startsAt, endsAt] = useWatch({ control, name: ['startsAt', 'endsAt'] });
  const [openedAt] = useState(() => new Date());

  function setSchedule(schedule: Pick<MeetupFormValues, 'startsAt' | 'endsAt'>): void {
    setValue('startsAt', schedule.startsAt, { shouldDirty: true });
    setValue('endsAt', schedule.endsAt, { shouldDirty: true });
    void trigger(['startsAt', 'endsAt']);
  }

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-5`}>
        <DateTimeField
          label={t('meetups.form.starts')}
          icon={Calendar}
          value={startsAt}
          error={errors.startsAt?.message}
          picker={{
            value: startsAt,
            minimumDate: openedAt,
            maximumDate: addDays(openedAt, MEETUP_LIMITS.maxDaysAhead),
            // The end moves with the start, which keeps the duration.
            onConfirm: (value) =>
              setSchedule(shiftSchedule({ startsAt, endsAt }, value.getTime() - startsAt.getTime())),
          }}
        />
        <DateTimeField
          label={t('meetups.form.ends')}
          icon={Clock}
          value={endsAt}
          error={errors.endsAt?.message}
          picker={{
            value: endsAt ?? new Date(startsAt.getTime() + SUGGESTED_DURATION_MS),
            minimumDate: startsAt,
            maximumDate: addDays(startsAt, MEETUP_LIMITS.maxDurationDays),
            onConfirm: (value) => setSchedule({ startsAt, endsAt: value }),
            clearAction: {
              label: t('meetups.form.noEnd'),
              onPress: () => setSchedule({ startsAt, endsAt: null }),
            },
          }}
        />
      </View>
      {!isPhoneOnIstanbulTime() && (
        <AppText variant="caption" color="textMuted">
          {t('meetups.form.istanbulTimeNote')}
        </AppText>
      )}
    </View>
  );
}
