import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { MEETUP_LIMITS, parseCapacity, type MeetupFormValues } from '../../../schemas/meetup';
import { IconButton } from '../../ui/IconButton';
import { MeetupTextField } from './MeetupTextField';

const { min, max } = MEETUP_LIMITS.capacity;

export function CapacityField(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { control, setValue } = useFormContext<MeetupFormValues>();
  const capacity = parseCapacity(useWatch({ control, name: 'capacity' })) || 0;

  function stepCapacity(step: number): void {
    const nextCapacity = Math.min(max, Math.max(min, capacity + step));
    setValue('capacity', String(nextCapacity), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <MeetupTextField
      name="capacity"
      label={t('meetups.form.capacity')}
      icon={Users}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <View style={tw`-mr-2.5 flex-row`}>
          <IconButton
            icon={Minus}
            variant="plain"
            color="text"
            label={t('meetups.form.decreaseCapacity')}
            isDisabled={capacity <= min}
            onPress={() => stepCapacity(-1)}
          />
          <IconButton
            icon={Plus}
            variant="plain"
            color="text"
            label={t('meetups.form.increaseCapacity')}
            isDisabled={capacity >= max}
            onPress={() => stepCapacity(1)}
          />
        </View>
      }
    />
  );
}
