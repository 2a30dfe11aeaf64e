import { useEffect, useRef } from 'react';
import { shallow } from 'zustand/shallow';
import { roundCamera, type MapCamera } from '../utils/geometry';
import type { MapCameraControl } from './useMapCamera';

/** The default changes when the position or the city list arrives. The map follows only while it has not been moved. */
export function useFollowDefaultCamera(
  defaultCamera: MapCamera,
  { getCamera, moveCamera }: MapCameraControl,
): void {
  const previousDefaultRef = useRef(defaultCamera);
  useEffect(() => {
    const previousDefault = previousDefaultRef.current;
    previousDefaultRef.current = defaultCamera;
    if (previousDefault !== defaultCamera && shallow(getCamera(), roundCamera(previousDefault)))
      moveCamera(defaultCamera);
  }, [defaultCamera, getCamera, moveCamera]);
}
