import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

interface StatementRowProps {
  icon: LucideIcon;
  color: ColorRole;
  text: string;
}

/** A sentence beside an icon. Unlike ListRow, it does not look pressable. */
export function StatementRow({ icon: Icon, color, text }: StatementRowProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      <Icon size={20} color={colors[color]} style={tw`mt-px`} />
      <AppText color="textSecondary" style={tw`flex-1`}>
        {text}
      </AppText>
    </View>
  );
}
