import Heart from 'lucide-react-native/icons/heart';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SignInBenefits(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Card style={tw`px-4 py-2`}>
      <ListRow icon={Heart} title={t('account.signIn.benefits.favourites')} />
      <ListRow icon={MicVocal} title={t('account.signIn.benefits.artists')} />
      <ListRow
        leading={<IconTile icon={Users} color="meetup" />}
        title={t('account.signIn.benefits.meetups')}
      />
    </Card>
  );
}
