import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const TILE_SIZE = 168;

/** A tea glass, a simit, a cat, a ferry, a note and a ticket, each drawn in a 24-point square. */
const MOTIFS = [
  {
    transform: 'translate(14 12) rotate(-10)',
    path: 'M7 2h10c0 5-2.5 6-2.5 9s2.5 4 2.5 6.5c0 2-2 3.5-5 3.5s-5-1.5-5-3.5c0-2.5 2.5-3.5 2.5-6.5S7 7 7 2zM3 23h18M8 7h8',
  },
  {
    transform: 'translate(98 8)',
    path: 'M1 12a11 11 0 1 0 22 0 11 11 0 1 0-22 0M7.5 12a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0M11 4h2M19 9l.6 1.8M17 18l-1.5 1M7 18l1.5 1M5 9l-.6 1.8',
  },
  {
    transform: 'translate(58 58) rotate(8)',
    path: 'M3 3l5.5 4h7L21 3v11c0 5-4 8-9 8s-9-3-9-8zM8.5 13v1M15.5 13v1M10.5 17l1.5 1.2 1.5-1.2',
  },
  {
    transform: 'translate(130 76) rotate(-6)',
    path: 'M0 14h24l-4 6H4zM5 14V9h14v5M10 9V4h4v5M2 24q2.5-2 5 0t5 0 5 0 5 0',
  },
  {
    transform: 'translate(16 112) rotate(10)',
    path: 'M9 19V5l12-3v14M9 9l12-3M3 19a3 3 0 1 0 6 0 3 3 0 1 0-6 0M15 16a3 3 0 1 0 6 0 3 3 0 1 0-6 0',
  },
  {
    transform: 'translate(88 132) rotate(-18)',
    path: 'M0 5h26v4.5a2.5 2.5 0 0 0 0 5V19H0v-4.5a2.5 2.5 0 0 0 0-5zM7 10h8M7 14h5M19 5v14',
  },
];

export const RoomBackdrop = memo(function RoomBackdrop(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="room-backdrop" width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            <G
              fill="none"
              stroke={colors.textMuted}
              strokeOpacity={0.13}
              strokeWidth={1.4}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {MOTIFS.map(({ transform, path }) => (
                <Path key={transform} d={path} transform={transform} />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#room-backdrop)" />
      </Svg>
    </View>
  );
});
