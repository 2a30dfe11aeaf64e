import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CitySwitch } from '../filters/CitySwitch';
import { NotificationBell } from '../notifications/NotificationBell';

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function FeedHeader(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2 px-5 py-2`}>
      <View style={tw`flex-1`}>
        <CitySwitch caption={t(`feed.greeting.${getPartOfDay(new Date().getHours())}`)} />
      </View>
      <NotificationBell />
    </View>
  );
}
