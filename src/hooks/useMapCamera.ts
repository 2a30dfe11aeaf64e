import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { CAMERA_ANIMATION_MS } from '../constants/map';
import { roundCamera, type MapCamera } from '../utils/geometry';

const SETTLE_DELAY_MS = 180;

export interface MapCameraControl {
  /** For MapView's `target`. */
  target: MapCamera;
  /** Where the camera last came to rest, or is heading. Unchanged during a gesture. */
  settledCamera: MapCamera;
  /** The destination while `moveCamera` animates, otherwise the camera as of the last frame. */
  getCamera(): MapCamera;
  moveCamera(camera: MapCamera): void;
  /** For MapView's `onCameraChange`. */
  handleCameraChange(camera: MapCamera, isGesture: boolean): void;
}

/** Keeps per-frame camera events out of React state, so a pan renders nothing until it ends. */
export function useMapCamera(initialCamera: MapCamera): MapCameraControl {
  const [target, setTarget] = useState(() => roundCamera(initialCamera));
  const [settledCamera, setSettledCamera] = useState(target);
  const cameraRef = useRef(target);
  const destinationRef = useRef<MapCamera>(undefined);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const settleCamera = useCallback((): void => {
    const camera = cameraRef.current;
    clearTimeout(timeoutRef.current);
    destinationRef.current = undefined;
    setSettledCamera((previous) => (shallow(previous, camera) ? previous : camera));
  }, []);

  const handleCameraChange = useCallback(
    (camera: MapCamera, isGesture: boolean): void => {
      const roundedCamera = roundCamera(camera);
      // Mapbox can repeat an event endlessly; a repeat must not postpone the timeout.
      if (shallow(roundedCamera, cameraRef.current)) return;
      cameraRef.current = roundedCamera;
      if (isGesture) destinationRef.current = undefined;
      // Dropped frames must not end an animation before its destination.
      const delayMs = destinationRef.current ? CAMERA_ANIMATION_MS : SETTLE_DELAY_MS;
      clearTimeout(timeoutRef.current);
      timeoutRef.current = setTimeout(settleCamera, delayMs);
    },
    [settleCamera],
  );

  // Settles at once, so that the destination loads during the animation and without a working map.
  const moveCamera = useCallback(
    (camera: MapCamera): void => {
      cameraRef.current = roundCamera(camera);
      setTarget(cameraRef.current);
      settleCamera();
      destinationRef.current = cameraRef.current;
    },
    [settleCamera],
  );

  const getCamera = useCallback((): MapCamera => destinationRef.current ?? cameraRef.current, []);
  return { target, settledCamera, getCamera, moveCamera, handleCameraChange };
}
