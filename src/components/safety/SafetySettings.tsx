import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function SafetySettings({ isModerator }: { isModerator: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon={Ban}
        title={t('safety.blocked.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      {isModerator && (
        <ListRow
          icon={Gavel}
          title={t('safety.moderation.title')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </>
  );
}
