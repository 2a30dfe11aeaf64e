import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

const MAX_COUNT = 99;

export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { tw } = useTheme();
  if (count <= 0) return null;
  const width = 12 + 7 * Math.min(String(count).length, 3);
  return (
    <View style={[tw`h-[19px] items-center justify-center rounded-full bg-accent-fill`, { width }, style]}>
      <AppText variant="tabLabel" weight="bold" color="onAccent" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}
