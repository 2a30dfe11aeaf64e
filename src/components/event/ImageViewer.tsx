import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Category } from '../../api/generated';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { EventImage } from './EventImage';

interface ImageViewerProps {
  imageUrls: string[];
  category: Category;
  initialIndex: number;
  onClose: () => void;
}

export function ImageViewer({ imageUrls, category, initialIndex, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  useCloseOnBlur(true, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={tw`flex-1 bg-black`}>
        <FlatList
          horizontal
          pagingEnabled
          data={imageUrls}
          initialScrollIndex={initialIndex}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          keyExtractor={(imageUrl) => imageUrl}
          getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
          renderItem={({ item }) => (
            <EventImage
              imageUrl={item}
              category={category}
              contentFit="contain"
              style={[tw`bg-black`, { width, height }]}
            />
          )}
        />
        <View
          pointerEvents="box-none"
          style={[tw`absolute inset-x-5 flex-row items-center`, { top: top + 8 }]}
        >
          {imageUrls.length > 1 && (
            <Tag tone="overImage" label={`${pageIndex + 1} / ${imageUrls.length}`} style={tw`self-center`} />
          )}
          <IconButton
            icon={X}
            label={t('common.close')}
            variant="overImage"
            onPress={onClose}
            style={tw`ml-auto`}
          />
        </View>
      </View>
    </Modal>
  );
}
