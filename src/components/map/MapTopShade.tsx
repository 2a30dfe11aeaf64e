import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';

/** Fades the map out behind the status bar and the controls, so that pins there do not compete with them. */
export function MapTopShade({ height }: { height: number }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <LinearGradient
      colors={[`${colors.background}E6`, `${colors.background}A6`, `${colors.background}00`]}
      locations={[0, 0.7, 1]}
      style={[tw`absolute inset-x-0 top-0`, { height, pointerEvents: 'none' }]}
    />
  );
}
