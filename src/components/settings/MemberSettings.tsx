import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../store/session';
import { SafetySettings } from '../safety/SafetySettings';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

/** The rows of the Account section for a signed-in member. */
export function MemberSettings({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        leading={<Avatar name={member.displayName} imageUrl={member.avatarUrl} />}
        title={member.displayName}
        subtitle={t('account.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon={Bell}
        title={t('notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <SafetySettings isModerator={member.isModerator} />
    </>
  );
}
