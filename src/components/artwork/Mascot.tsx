import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { drawMascot, type MascotPose } from './mascotDrawing';

export type { MascotPose };

export function Mascot({ pose = 'ticket', size }: { pose?: MascotPose; size: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      aria-hidden
      style={[tw`items-center justify-center rounded-full bg-accent-soft`, { width: size, height: size }]}
    >
      <SvgXml xml={drawMascot(pose)} width={size * 0.8} height={size * 0.8} />
    </View>
  );
}
