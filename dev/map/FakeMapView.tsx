import { createContext, use, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { useLayoutSize } from '../../src/hooks/useLayoutSize';
import { useTheme } from '../../src/hooks/useTheme';
import type { MapMarkerProps, MapViewProps } from '../../src/platform/mapView';
import { getOffset, type MapCamera } from '../../src/utils/geometry';
import { FakeBasemap } from './FakeBasemap';
import { useFakeCamera } from './useFakeCamera';
import { useFakeMapFailure } from './useFakeMapFailure';
import { useMapGestures } from './useMapGestures';

const USER_DOT_COLOR = '#2F8CFF';

const CameraContext = createContext<MapCamera>({ lat: 0, lng: 0, zoom: 0 });

export function FakeMapMarker({ anchor, isSelected, children, ...point }: MapMarkerProps): ReactElement {
  const { x, y } = getOffset(use(CameraContext), point);
  return (
    <View
      style={{
        position: 'absolute',
        left: '50%',
        top: '50%',
        zIndex: isSelected ? 1 : 0,
        transform: [
          { translateX: x },
          { translateY: y },
          { translateX: '-50%' },
          { translateY: anchor === 'bottom' ? '-100%' : '-50%' },
        ],
      }}
    >
      {children}
    </View>
  );
}

/** Stands in for Mapbox with bundled outlines, so it needs no token or network. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const {
    target,
    isStatic,
    userLocation,
    bottomInset = 0,
    onCameraChange,
    onPress,
    onLoadError,
    children,
  } = props;
  const { tw } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const { camera, updateCamera } = useFakeCamera(target, onCameraChange);
  const { gestureProps, isDragging, handleBackgroundPress } = useMapGestures({
    updateCamera,
    camera,
    onPress,
  });
  useFakeMapFailure(onLoadError);

  return (
    <View
      testID="map"
      onLayout={handleLayout}
      style={tw`flex-1 overflow-hidden`}
      {...(!isStatic && gestureProps)}
    >
      <View style={[tw`absolute inset-0`, { pointerEvents: isDragging ? 'none' : 'auto', zIndex: 0 }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          aria-hidden
          onPress={handleBackgroundPress}
          style={tw`absolute inset-0`}
        >
          {size && <FakeBasemap camera={camera} size={size} />}
        </Pressable>
        <CameraContext value={camera}>
          {userLocation && (
            <FakeMapMarker {...userLocation} anchor="center">
              <View
                testID="user-location"
                style={[tw`rounded-full p-2.5`, { backgroundColor: `${USER_DOT_COLOR}33` }]}
              >
                <View
                  style={[
                    tw`h-4.5 w-4.5 rounded-full border-[3px] border-on-image`,
                    { backgroundColor: USER_DOT_COLOR },
                  ]}
                />
              </View>
            </FakeMapMarker>
          )}
          {children}
        </CameraContext>
      </View>
      <AppText
        variant="tabLabel"
        color="textMuted"
        allowFontScaling={false}
        style={[tw`absolute right-2.5`, { bottom: bottomInset + 3, fontSize: 9, pointerEvents: 'none' }]}
      >
        © OpenStreetMap · GeoNames
      </AppText>
    </View>
  );
}
