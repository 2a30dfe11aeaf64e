import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Takes the place of `icon`; an avatar, for instance. */
  leading?: ReactNode;
  /** Takes the place of the chevron; null removes it. A control here is outside the row's own target. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  style,
}: ListRowProps): ReactElement {
  const { tw, colors } = useTheme();
  const contentStyle = tw`min-h-14 flex-1 flex-row items-center gap-3 py-2`;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={isDestructive ? 'danger' : 'accent'} />)}
      <View style={tw`flex-1`}>
        <AppText weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onPress && trailing === undefined && <ChevronRight size={18} color={colors.textMuted} />}
    </>
  );

  return (
    <View style={[tw`flex-row items-center gap-3`, style]}>
      {onPress ? (
        <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
