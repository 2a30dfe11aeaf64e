import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

export function IconTile({
  icon: Icon,
  color = 'accent',
}: {
  icon: LucideIcon;
  color?: ColorRole;
}): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`h-10 w-10 items-center justify-center rounded-chip bg-surface-raised`}>
      <Icon size={19} color={colors[color]} />
    </View>
  );
}
