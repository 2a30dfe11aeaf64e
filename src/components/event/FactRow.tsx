import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

interface FactRowProps {
  icon: LucideIcon;
  title: string;
  /** Joined with middle dots; empty values are left out. */
  details: (string | false | null | undefined)[];
  action?: { label: string; onPress: () => void };
}

export function FactRow({ icon, title, details, action }: FactRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3 py-1.5`}>
      <IconTile icon={icon} />
      <View accessible style={tw`flex-1`}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {action && (
        <Touchable {...action} style={tw`min-h-11 min-w-11 max-w-1/3 justify-center`}>
          <AppText variant="caption" weight="semibold" color="accent" style={tw`text-right`}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
