import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { PosterFan } from './PosterFan';

export function WelcomeHeading({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={tw`gap-2`}>
      <PosterFan />
      <AppText role="heading" variant={isNarrow ? 'heading' : 'screenTitle'} style={tw`pt-1 text-center`}>
        {title}
      </AppText>
      <AppText color="textMuted" style={tw`text-center`}>
        {subtitle}
      </AppText>
    </View>
  );
}
