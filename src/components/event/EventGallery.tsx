import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { EventDetail } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { EventImage } from './EventImage';
import { ImageViewer } from './ImageViewer';

/** Excludes the status bar, which the gallery also covers. */
export const GALLERY_HEIGHT = 184;

interface EventGalleryProps {
  event: Pick<EventDetail, 'imageUrls' | 'category'>;
  height: number;
}

/** The images, cropped to the header. Tapping one shows it whole. */
export function EventGallery({ event: { imageUrls, category }, height }: EventGalleryProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View style={{ height }}>
      {imageUrls.length === 0 ? (
        <EventImage imageUrl={null} category={category} style={{ height }} />
      ) : (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        >
          {imageUrls.map((imageUrl, index) => (
            <Touchable
              key={imageUrl}
              label={t('event.viewImage', { position: index + 1, total: imageUrls.length })}
              onPress={() => setViewedIndex(index)}
            >
              <EventImage imageUrl={imageUrl} category={category} style={{ width, height }} />
            </Touchable>
          ))}
        </ScrollView>
      )}
      <LinearGradient
        colors={[colors.imageScrim, colors.imageClear]}
        style={[tw`absolute inset-x-0 top-0 h-24`, { pointerEvents: 'none' }]}
      />
      {imageUrls.length > 1 && (
        <Tag
          tone="overImage"
          label={`${pageIndex + 1} / ${imageUrls.length}`}
          style={tw`absolute bottom-10 right-5`}
        />
      )}
      {viewedIndex !== null && (
        <ImageViewer
          imageUrls={imageUrls}
          category={category}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
