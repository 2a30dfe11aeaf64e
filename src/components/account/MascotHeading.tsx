import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Mascot, type MascotPose } from '../artwork/Mascot';
import { AppText } from '../ui/AppText';

const COMPACT_WIDTH = 360;

interface MascotHeadingProps {
  title: string;
  subtitle: string;
  pose?: MascotPose;
}

/** A step's question and hint, with the mascot beside them. */
export function MascotHeading({ title, subtitle, pose }: MascotHeadingProps): ReactElement {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`flex-1 gap-1.5`}>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <AppText color="textMuted">{subtitle}</AppText>
      </View>
      <Mascot pose={pose} size={width < COMPACT_WIDTH ? 72 : 100} />
    </View>
  );
}
