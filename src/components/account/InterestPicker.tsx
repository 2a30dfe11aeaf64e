import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Category } from '../../api/generated';
import { CATEGORIES, CATEGORY_ICONS, LISTED_CATEGORIES, MEETUP_CATEGORIES } from '../../constants/categories';
import { useTheme } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Chip, ChipGroup } from '../ui/Chip';
import { SectionHeader } from '../ui/SectionHeader';
import { InterestTile } from './InterestTile';

interface InterestPickerProps {
  interests: Category[];
  onChange: (interests: Category[]) => void;
}

export function InterestPicker({ interests, onChange }: InterestPickerProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();

  function toggleInterest(toggledCategory: Category): void {
    playSelectionHaptic();
    onChange(
      CATEGORIES.filter((category) => interests.includes(category) !== (category === toggledCategory)),
    );
  }

  return (
    <View>
      <View style={tw`-mx-1 flex-row flex-wrap gap-1`}>
        {LISTED_CATEGORIES.map((category) => (
          <InterestTile
            key={category}
            category={category}
            isSelected={interests.includes(category)}
            onPress={() => toggleInterest(category)}
          />
        ))}
      </View>
      <SectionHeader title={t('onboarding.interests.meetPeople')} style={tw`pb-2`} />
      <ChipGroup>
        {MEETUP_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            icon={CATEGORY_ICONS[category]}
            isSelected={interests.includes(category)}
            onPress={() => toggleInterest(category)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
