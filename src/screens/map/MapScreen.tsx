import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EventExplorer } from '../../components/map/EventExplorer';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';

export function MapScreen(): ReactElement {
  const { tw } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="map-screen" onLayout={handleLayout} style={tw`flex-1 overflow-hidden bg-background`}>
      {size && <EventExplorer size={size} />}
    </View>
  );
}
