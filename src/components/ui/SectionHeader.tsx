import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  note?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, note, style }: SectionHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={[tw`flex-row flex-wrap items-baseline justify-between gap-x-3 pb-3 pt-5`, style]}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {note ? (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
