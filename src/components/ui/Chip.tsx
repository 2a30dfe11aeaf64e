import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

/** 36 points tall inside a 44-point target, so wrapped rows need no vertical gap. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { tw, colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      style={tw`max-w-full py-1`}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-chip border px-3',
          isSelected ? 'border-accent-fill bg-accent-fill' : 'border-border bg-surface',
        )}
      >
        {Icon && <Icon size={15} color={colors[color]} />}
        <AppText variant="label" color={color} numberOfLines={1} style={tw`shrink`}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={15} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips that starts at the page margin. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  const { tw } = useTheme();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-5`}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`flex-row flex-wrap gap-x-2`}>{children}</View>;
}
