import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Category } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { CategoryArtwork } from '../artwork/CategoryArtwork';

interface EventImageProps {
  imageUrl: string | null | undefined;
  category: Category;
  contentFit?: 'cover' | 'contain';
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** The event's poster, or its category's artwork when there is none or it fails to load. */
export function EventImage({
  imageUrl,
  category,
  contentFit = 'cover',
  style,
  children,
}: EventImageProps): ReactElement {
  const { tw } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View style={[tw`overflow-hidden bg-surface-raised`, style]}>
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          alt=""
          contentFit={contentFit}
          transition={150}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CategoryArtwork category={category} />
      )}
      {children}
    </View>
  );
}
