import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Category } from '../../api/generated';
import { drawCategory } from './categoryDrawings';

/** Covers its parent, which sets the size and clips the corners. */
export const CategoryArtwork = memo(function CategoryArtwork({
  category,
}: {
  category: Category;
}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml xml={drawCategory(category)} width="100%" height="100%" />
    </View>
  );
});
