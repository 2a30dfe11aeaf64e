import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CitySwitch } from '../filters/CitySwitch';
import { NotificationBell } from '../notifications/NotificationBell';
import { IconButton } from '../ui/IconButton';

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function FeedHeader(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center gap-1.5 px-5 py-2`}>
      <View style={tw`flex-1`}>
        <CitySwitch caption={t(`feed.greeting.${getPartOfDay(new Date().getHours())}`)} />
      </View>
      <IconButton
        icon={Search}
        label={t('discovery.search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={Heart}
        label={t('discovery.favourites.title')}
        onPress={() => navigation.navigate('Favourites')}
      />
      <NotificationBell />
    </View>
  );
}
