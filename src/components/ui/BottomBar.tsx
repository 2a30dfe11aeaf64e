import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface BottomBarProps {
  /** A line above the buttons, such as the reason that they are disabled. */
  note?: string;
  children: ReactNode;
}

/** Holds a screen's main action, in a row above the home indicator. */
export function BottomBar({ note, children }: BottomBarProps): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[tw`gap-2 border-t border-border bg-surface px-5 pt-3`, { paddingBottom: Math.max(bottom, 12) }]}
    >
      {note ? (
        <AppText variant="caption" color="textMuted" style={tw`text-center`}>
          {note}
        </AppText>
      ) : null}
      <View style={tw`flex-row items-center gap-3`}>{children}</View>
    </View>
  );
}
