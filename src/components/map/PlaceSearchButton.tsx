import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** Looks like a search field and fills the rest of its row. */
export function PlaceSearchButton({
  placeName,
  onPress,
}: {
  placeName?: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const label = t('map.search.label');
  return (
    <Touchable
      label={placeName ? `${label}, ${placeName}` : label}
      onPress={onPress}
      style={tw`min-h-11.5 flex-1 flex-row items-center gap-2 rounded-full border border-border bg-surface px-4`}
    >
      <Search size={18} color={colors.textMuted} />
      <AppText color={placeName ? 'text' : 'textMuted'} numberOfLines={1} style={tw`flex-1`}>
        {placeName ?? t('map.search.placeholder')}
      </AppText>
    </Touchable>
  );
}
