import Heart from 'lucide-react-native/icons/heart';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { StatementRow } from './StatementRow';

export function SignInBenefits(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-3.5 p-4`}>
      <StatementRow icon={Heart} color="accent" text={t('account.signIn.benefits.favourites')} />
      <StatementRow icon={MicVocal} color="accent" text={t('account.signIn.benefits.artists')} />
      <StatementRow icon={Users} color="meetup" text={t('account.signIn.benefits.meetups')} />
    </Card>
  );
}
