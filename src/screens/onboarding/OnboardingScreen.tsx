import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CityStep } from '../../components/onboarding/CityStep';
import { InterestsStep } from '../../components/onboarding/InterestsStep';
import { LanguageStep } from '../../components/onboarding/LanguageStep';
import { StepProgress } from '../../components/onboarding/StepProgress';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTheme } from '../../hooks/useTheme';
import { usePreferencesStore } from '../../store/preferences';

const STEPS = [LanguageStep, InterestsStep, CityStep];

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { interests, homeCity } = usePreferencesStore();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex]!;
  const showPreviousStep = useCallback(() => setStepIndex((index) => index - 1), []);
  useBackHandler(stepIndex > 0, showPreviousStep);

  return (
    <Screen>
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
      <ScrollView key={stepIndex} contentContainerStyle={tw`grow gap-5 px-5 pb-5 pt-2`}>
        <Step />
      </ScrollView>
      <BottomBar>
        {stepIndex > 0 && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={showPreviousStep}
            style={tw`h-13 w-13 rounded-button border-0 bg-surface-raised`}
          />
        )}
        {Step === CityStep ? (
          <Button
            label={t(homeCity ? 'onboarding.city.finish' : 'onboarding.city.skip')}
            onPress={() => usePreferencesStore.setState({ hasCompletedOnboarding: true })}
            style={tw`flex-1`}
          />
        ) : (
          <Button
            label={t('common.continue')}
            trailingIcon={ArrowRight}
            isDisabled={Step === InterestsStep && interests.length === 0}
            onPress={() => setStepIndex(stepIndex + 1)}
            style={tw`flex-1`}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
