import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
      style={tw`flex-row gap-2 px-5 pb-3 pt-4`}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={tw.style('h-1 flex-1 rounded-full', index <= stepIndex ? 'bg-accent' : 'bg-border')}
        />
      ))}
    </View>
  );
}
