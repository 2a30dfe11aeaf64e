import {
  Camera,
  LocationPuck,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  SymbolLayer,
  type CameraStop,
} from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { CAMERA_ANIMATION_MS } from '../../constants/map';
import { useTheme } from '../../hooks/useTheme';
import { MAX_ZOOM, MIN_ZOOM, type Point } from '../../utils/geometry';
import type { MapMarkerProps, MapViewProps } from '../mapView';

const STYLE_URLS = { light: 'mapbox://styles/mapbox/light-v11', dark: 'mapbox://styles/mapbox/dark-v11' };
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const ORNAMENT_MARGIN = 8;

/** Mapbox's tiles have no Turkish name field. In Turkish these layers show the local name instead of the English one. */
const LABEL_LAYER_IDS = [
  'road-label-simple',
  'water-line-label',
  'water-point-label',
  'poi-label',
  'settlement-subdivision-label',
  'settlement-minor-label',
  'settlement-major-label',
];

export async function configureMapbox(accessToken: string): Promise<void> {
  // On Android setTelemetryEnabled creates a map view, which throws without a token.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

function convertToPoint([lng = 0, lat = 0]: number[]): Point {
  return { lat, lng };
}

export function MapboxMapView({
  target,
  isStatic = false,
  userLocation,
  bottomInset = 0,
  onCameraChange,
  onPress,
  onLoadError,
  children,
}: MapViewProps): ReactElement {
  const { tw, mode, colors } = useTheme();
  const { language } = useTranslation().i18n;
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<Camera>(null);
  const hasLoadedStyleRef = useRef(false);
  const isTurkish = language === 'tr';

  const cameraStop = useMemo(
    (): CameraStop => ({ centerCoordinate: [target.lng, target.lat], zoomLevel: target.zoom }),
    [target],
  );
  useEffect(() => {
    const animationDuration = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
    cameraRef.current?.setCamera({ ...cameraStop, animationMode: 'easeTo', animationDuration });
  }, [cameraStop, isMotionReduced]);

  return (
    <MapView
      // Label changes modify the loaded style and cannot be undone, so a new language needs a new map.
      key={language}
      testID="map"
      style={tw`flex-1`}
      styleURL={STYLE_URLS[mode]}
      projection="mercator"
      localizeLabels={isTurkish ? undefined : { locale: language }}
      // A SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      tintColor={colors.textMuted}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: bottomInset + ORNAMENT_MARGIN }}
      attributionPosition={{ right: ORNAMENT_MARGIN, bottom: bottomInset + ORNAMENT_MARGIN }}
      onCameraChanged={({ properties, gestures }) =>
        onCameraChange?.(
          { ...convertToPoint(properties.center), zoom: properties.zoom },
          gestures.isGestureActive,
        )
      }
      onPress={({ geometry }) => onPress?.(convertToPoint(geometry.coordinates))}
      onDidFinishLoadingStyle={() => {
        hasLoadedStyleRef.current = true;
      }}
      // Also fires for each tile that fails after the style has loaded.
      onMapLoadingError={() => {
        if (!hasLoadedStyleRef.current) onLoadError?.();
      }}
    >
      <Camera ref={cameraRef} defaultSettings={cameraStop} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />
      {isTurkish &&
        LABEL_LAYER_IDS.map((id) => (
          <SymbolLayer key={id} id={id} existing style={{ textField: ['get', 'name'] }} />
        ))}
      {userLocation && <LocationPuck />}
      {children}
    </MapView>
  );
}

export function MapboxMarker({ lat, lng, anchor, isSelected, children }: MapMarkerProps): ReactElement {
  return (
    <MarkerView
      coordinate={[lng, lat]}
      anchor={ANCHORS[anchor]}
      isSelected={isSelected}
      allowOverlap
      allowOverlapWithPuck
    >
      {children}
    </MarkerView>
  );
}
