import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const LINKS = [
  { screen: 'Favourites', icon: Heart, labelKey: 'discovery.favourites.title' },
  { screen: 'Artists', icon: MicVocal, labelKey: 'discovery.artists.title' },
] as const;

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`mx-5 mt-3 flex-row flex-wrap gap-3`}>
      {LINKS.map(({ screen, icon: Icon, labelKey }) => (
        <Touchable
          key={screen}
          label={t(labelKey)}
          onPress={() => navigation.navigate(screen)}
          style={tw`min-h-13 min-w-[46%] grow flex-row items-center justify-center gap-2 rounded-button border border-border bg-surface px-3`}
        >
          <Icon size={19} color={colors.accent} />
          <AppText weight="semibold">{t(labelKey)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}
