import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useOpenSheetsStore } from '../../store/openSheets';

/** Hides `children` from VoiceOver and TalkBack while a sheet covers them; React Native ignores `aria-modal`. */
export function SheetUnderlay({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const isCovered = useOpenSheetsStore(({ count }) => count > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={tw`flex-1`}
    >
      {children}
    </View>
  );
}
