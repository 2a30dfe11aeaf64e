import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferencesStore } from '../../store/preferences';
import { InterestPicker } from '../account/InterestPicker';
import { MascotHeading } from '../account/MascotHeading';

export function InterestsStep(): ReactElement {
  const { t } = useTranslation();
  const selectedInterests = usePreferencesStore((state) => state.interests);
  return (
    <>
      <MascotHeading title={t('onboarding.interests.title')} subtitle={t('onboarding.interests.subtitle')} />
      <InterestPicker
        interests={selectedInterests}
        onChange={(interests) => usePreferencesStore.setState({ interests })}
      />
    </>
  );
}
