import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LISTED_CATEGORIES } from '../../constants/categories';
import { useTheme } from '../../hooks/useTheme';
import { EventImage } from '../event/EventImage';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface InterestTileProps {
  category: (typeof LISTED_CATEGORIES)[number];
  isSelected: boolean;
  onPress: () => void;
}

export function InterestTile({ category, isSelected, onPress }: InterestTileProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const label = t(`onboarding.interests.${category}`);
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={tw.style(
        'grow basis-2/5 rounded-3xl border-2 p-0.5',
        isSelected ? 'border-accent' : 'border-transparent',
      )}
    >
      <EventImage
        imageUrl={null}
        category={category}
        style={tw.style('rounded-card border border-border', { aspectRatio: 1.2 })}
      >
        <LinearGradient
          colors={[colors.imageClear, colors.imageShade]}
          style={tw`absolute inset-x-0 bottom-0 px-3 pb-3 pt-9`}
        >
          <AppText variant="cardTitle" color="onImage" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </LinearGradient>
        {isSelected && (
          <View
            style={tw`absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-full bg-accent-fill`}
          >
            <Check size={16} strokeWidth={2.5} color={colors.onAccent} />
          </View>
        )}
      </EventImage>
    </Touchable>
  );
}
