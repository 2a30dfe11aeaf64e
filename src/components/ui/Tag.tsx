import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Keeps its size under large text, for a tag that overlaps other content. */
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A small label that cannot be pressed. */
export function Tag({ label, tone = 'accent', icon: Icon, isSmall, style }: TagProps): ReactElement {
  const { tw, colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-[3px]`,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {Icon && <Icon size={13} color={colors[foreground]} />}
      <AppText
        variant={isSmall ? 'tabLabel' : 'tag'}
        weight="semibold"
        allowFontScaling={!isSmall}
        color={foreground}
        numberOfLines={1}
        style={tw`shrink`}
      >
        {label}
      </AppText>
    </View>
  );
}
