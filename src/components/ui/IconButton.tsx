import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { classes: 'border border-border bg-surface', color: 'text' },
  overImage: { classes: 'bg-image-scrim', color: 'onImage' },
  primary: { classes: 'bg-accent-fill', color: 'onAccent' },
  plain: { classes: '', color: 'textMuted' },
} satisfies Record<string, { classes: string; color: ColorRole }>;

export type IconButtonVariant = keyof typeof VARIANTS;

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorRole;
  isFilled?: boolean;
  isDisabled?: boolean;
  unreadCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isFilled,
  isDisabled,
  unreadCount = 0,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const iconColor = colors[color ?? VARIANTS[variant].color];
  return (
    <Touchable
      label={unreadCount > 0 ? t('common.labelWithUnread', { label, count: unreadCount }) : label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        tw.style(
          'h-11 w-11 items-center justify-center rounded-full',
          VARIANTS[variant].classes,
          isDisabled && 'opacity-40',
        ),
        style,
      ]}
    >
      <Icon size={20} color={iconColor} fill={isFilled ? iconColor : 'none'} />
      <CountBadge count={unreadCount} style={tw`absolute -right-1 -top-1`} />
    </Touchable>
  );
}
