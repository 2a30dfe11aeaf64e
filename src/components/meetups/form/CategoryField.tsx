import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS, MEETUP_CATEGORIES } from '../../../constants/categories';
import { useTheme } from '../../../hooks/useTheme';
import type { MeetupFormValues } from '../../../schemas/meetup';
import { Chip, ChipGroup } from '../../ui/Chip';

/** The chips wrap, so that a prefilled category is never scrolled out of view. */
export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { field } = useController<MeetupFormValues, 'category'>({ name: 'category' });
  return (
    <View role="group" aria-label={t('meetups.form.category')} style={tw`-my-2`}>
      <ChipGroup>
        {MEETUP_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            icon={CATEGORY_ICONS[category]}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
