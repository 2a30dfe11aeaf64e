import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

interface FactAction {
  label: string;
  /** Shown in place of the label in a narrow window. */
  icon: LucideIcon;
  onPress: () => void;
}

interface FactRowProps {
  icon: LucideIcon;
  title: string;
  /** Joined with middle dots; empty values are left out. */
  details: (string | false | null | undefined)[];
  action?: FactAction;
}

function ActionButton({ label, icon, onPress }: FactAction): ReactElement {
  const { tw } = useTheme();
  if (useIsNarrowWindow()) return <IconButton label={label} icon={icon} color="accent" onPress={onPress} />;
  return (
    <Touchable label={label} onPress={onPress} style={tw`min-h-11 min-w-11 max-w-1/3 justify-center`}>
      <AppText variant="caption" weight="semibold" color="accent" style={tw`text-right`}>
        {label}
      </AppText>
    </Touchable>
  );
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
      {action && <ActionButton {...action} />}
    </View>
  );
}
