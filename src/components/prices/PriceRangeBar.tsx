import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

const THICKNESS = 6;

interface PriceRangeBarProps {
  /** Fractions of the track, from 0 to 1. */
  start: number;
  end: number;
  width: number;
  color: ColorRole;
}

/** A single price shows as a dot. */
export function PriceRangeBar({ start, end, width, color }: PriceRangeBarProps): ReactElement {
  const { tw, colors } = useTheme();
  const travel = width - THICKNESS;
  return (
    <View style={[tw`rounded-full bg-border`, { width, height: THICKNESS }]}>
      <View
        style={[
          tw`h-full rounded-full`,
          {
            marginLeft: start * travel,
            width: THICKNESS + (end - start) * travel,
            backgroundColor: colors[color],
          },
        ]}
      />
    </View>
  );
}
