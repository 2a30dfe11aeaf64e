import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, CATEGORY_ICONS } from '../../constants/categories';
import type { FilterForm } from '../../schemas/filterForm';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';

export function CategoryField({ control }: { control: Control<FilterForm> }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'categories' }).field;
  return (
    <Field label={t('filters.categories')}>
      <ChipGroup>
        {CATEGORIES.map((category) => {
          const isSelected = value.includes(category);
          return (
            <Chip
              key={category}
              label={t(`common.categories.${category}`)}
              icon={CATEGORY_ICONS[category]}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((other) => other !== category) : [...value, category])
              }
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
