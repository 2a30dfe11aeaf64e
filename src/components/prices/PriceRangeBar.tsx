import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

interface PriceRangeBarProps {
  /** Fractions of the track, from 0 to 1. */
  start: number;
  end: number;
  color: ColorRole;
  style?: StyleProp<ViewStyle>;
}

/** A single price shows as a dot. */
export function PriceRangeBar({ start, end, color, style }: PriceRangeBarProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={[tw`h-1.5 flex-row rounded-full bg-border`, style]}>
      <View style={{ flexGrow: start }} />
      <View style={[tw`w-1.5 rounded-full`, { flexGrow: end - start, backgroundColor: colors[color] }]} />
      <View style={{ flexGrow: 1 - end }} />
    </View>
  );
}
