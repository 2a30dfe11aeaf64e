import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown above the label. */
  children?: ReactNode;
  /** Shown before the label, in a tile that takes a whole row. */
  leading?: ReactNode;
}

/** A radio button that takes half a row of an OptionGrid. */
export function OptionTile({ label, isSelected, onPress, children, leading }: OptionTileProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={tw.style(
        'min-h-14 grow justify-center gap-3 rounded-button border-2 p-3',
        leading ? 'basis-full' : 'basis-2/5',
        isSelected ? 'border-accent bg-accent-soft' : 'border-border bg-surface',
      )}
    >
      {children}
      <View style={tw`flex-row items-center justify-between gap-1`}>
        {leading}
        <AppText weight="semibold" style={tw.style(leading ? 'flex-1 pl-2' : 'shrink')}>
          {label}
        </AppText>
        {isSelected && <Check size={18} strokeWidth={2.5} color={colors.accent} />}
      </View>
    </Touchable>
  );
}

export function OptionGrid({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2.5`}>
      {children}
    </View>
  );
}
