import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-accent-fill', color: 'onAccent' },
  secondary: { classes: 'bg-surface-raised', color: 'text' },
  outline: { classes: 'border border-border bg-surface', color: 'text' },
  danger: { classes: 'bg-danger-soft', color: 'danger' },
  text: { classes: '', color: 'accent' },
} satisfies Record<string, { classes: string; color: ColorRole }>;

const DISABLED_APPEARANCE = { classes: 'bg-surface-raised', color: 'textMuted' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { classes, color } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const isLarge = size === 'large';
  const iconProps = { size: isLarge ? 19 : 16, color: colors[color] };

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2',
          isLarge ? 'min-h-13 rounded-button px-5 py-1' : 'min-h-11 rounded-chip px-3.5',
          classes,
        ),
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : Icon && <Icon {...iconProps} />}
      <AppText
        variant={isLarge ? 'body' : 'label'}
        weight="semibold"
        color={color}
        numberOfLines={2}
        style={tw.style('shrink text-center', isLarge && { fontSize: 16 })}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon {...iconProps} />}
    </Touchable>
  );
}
