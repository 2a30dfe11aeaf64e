import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { LanguagePicker } from '../account/LanguagePicker';
import { WelcomeHeading } from '../account/WelcomeHeading';
import { SectionHeader } from '../ui/SectionHeader';

export function LanguageStep(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`grow justify-center`}>
      <WelcomeHeading title={t('onboarding.language.title')} subtitle={t('onboarding.language.subtitle')} />
      <SectionHeader title={t('onboarding.language.choose')} />
      <LanguagePicker />
    </View>
  );
}
