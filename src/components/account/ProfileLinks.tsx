import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <Card style={tw`mx-5 mt-3 px-4 py-1`}>
      <ListRow
        icon={Heart}
        title={t('discovery.favourites.title')}
        onPress={() => navigation.navigate('Favourites')}
      />
      <ListRow
        icon={MicVocal}
        title={t('discovery.artists.title')}
        onPress={() => navigation.navigate('Artists')}
        style={tw`border-t border-border`}
      />
    </Card>
  );
}
