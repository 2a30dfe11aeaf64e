import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The action of an empty state that returns to the feed. */
export function useBrowseEventsAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('common.browseEvents'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true }),
  };
}
