import { useMemo, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { usePlatform } from '../../platform/PlatformContext';
import type { Point } from '../../utils/geometry';
import { DROP_PIN_HEIGHT, DropPin, type DropPinTone } from './DropPin';

const EXACT_ZOOM = 13;
const APPROXIMATE_ZOOM = 11;

interface MapPreviewProps {
  point: Point;
  tone?: DropPinTone;
  /** Draws an area instead of a pin. */
  isApproximate?: boolean;
  /** Overrides the default height of 144 points and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** A small map that ignores touches and screen readers; wrap it in a Touchable to give it an action. */
export function MapPreview({
  point: { lat, lng },
  tone = 'accent',
  isApproximate,
  style,
}: MapPreviewProps): ReactElement {
  const { tw } = useTheme();
  const { MapView } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);
  const target = useMemo(
    () => ({ lat, lng, zoom: isApproximate ? APPROXIMATE_ZOOM : EXACT_ZOOM }),
    [lat, lng, isApproximate],
  );

  return (
    <View
      aria-hidden
      style={[tw`h-36 overflow-hidden rounded-button bg-surface-raised`, { pointerEvents: 'none' }, style]}
    >
      {!hasFailed && <MapView target={target} isStatic onLoadError={() => setHasFailed(true)} />}
      <View
        style={tw.style(
          'absolute inset-0 items-center justify-center',
          !isApproximate && { paddingBottom: DROP_PIN_HEIGHT },
        )}
      >
        {isApproximate ? (
          <View style={tw`h-24 w-24 rounded-full border-2 border-accent bg-accent-fill/20`} />
        ) : (
          <DropPin tone={tone} />
        )}
      </View>
    </View>
  );
}
