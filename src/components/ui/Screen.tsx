import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';

/** Fills the window below the status bar. The bottom inset belongs to BottomBar, TabBar or the list. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  return <View style={[tw`flex-1 bg-background`, { paddingTop: top }]}>{children}</View>;
}
