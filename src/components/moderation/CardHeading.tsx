import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** A tag beside the title, which wraps below it when space is short. */
  children?: ReactNode;
}

export function CardHeading({ leading, title, subtitle, children }: CardHeadingProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      {leading}
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap justify-between gap-x-2 gap-y-0.5`}>
          <AppText role="heading" variant="cardTitle" style={tw`shrink`}>
            {title}
          </AppText>
          {children}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
