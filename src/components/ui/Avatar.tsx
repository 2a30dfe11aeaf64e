import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AVATAR_COLORS } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The image covers the initial, which therefore shows while it loads and when it fails. */
export function Avatar({ name, imageUrl, size = 40, style }: AvatarProps): ReactElement {
  const { tw } = useTheme();
  const characters = [...name.trim()];
  const codePointSum = characters.reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  const backgroundColor = AVATAR_COLORS[codePointSum % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-full`,
        { width: size, height: size, backgroundColor },
        style,
      ]}
    >
      <AppText
        weight="bold"
        color="onImage"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {characters[0]?.toUpperCase()}
      </AppText>
      {imageUrl ? <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
