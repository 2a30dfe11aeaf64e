import type { ReactElement, ReactNode } from 'react';
import type { MapCamera, Point } from '../utils/geometry';

/** A north-up map that fills its parent. */
export interface MapViewProps {
  /** The first camera. The map eases to each new object, even one with the same values. */
  target: MapCamera;
  /** Disables gestures. */
  isStatic?: boolean;
  /** Set only while location permission is granted. */
  userLocation?: Point | null;
  /** Height of the overlays that the map's logo and attribution must stay above. */
  bottomInset?: number;
  /**
   * Called on every frame of a movement, and possibly while the camera is still.
   * `isGesture` is true during a drag; Android does not report every zoom gesture.
   */
  onCameraChange?: (camera: MapCamera, isGesture: boolean) => void;
  onPress?: (point: Point) => void;
  /** The map cannot be drawn at all. A missing tile does not count. */
  onLoadError?: () => void;
  /** MapMarker elements. */
  children?: ReactNode;
}

export interface MapMarkerProps extends Point {
  /** The part of `children` that sits on the coordinate. */
  anchor: 'center' | 'bottom';
  /** Draws the marker above the others. */
  isSelected?: boolean;
  children: ReactElement;
}
