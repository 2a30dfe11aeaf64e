import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CAMERA_ANIMATION_MS } from '../../src/constants/map';
import type { MapViewProps } from '../../src/platform/mapView';
import type { MapCamera } from '../../src/utils/geometry';

export type UpdateCamera = (getNextCamera: (camera: MapCamera) => MapCamera) => void;

/** The centre moves at a constant speed on screen, however much the zoom changes. */
function interpolateCamera(from: MapCamera, to: MapCamera, progress: number): MapCamera {
  const zoomChange = to.zoom - from.zoom;
  const centreProgress =
    Math.abs(zoomChange) < 0.01 ? progress : (1 - 2 ** (-zoomChange * progress)) / (1 - 2 ** -zoomChange);
  return {
    lat: from.lat + (to.lat - from.lat) * centreProgress,
    lng: from.lng + (to.lng - from.lng) * centreProgress,
    zoom: from.zoom + zoomChange * progress,
  };
}

/** Eases to each new `target`; `updateCamera` interrupts the animation. */
export function useFakeCamera(
  target: MapCamera,
  onCameraChange: MapViewProps['onCameraChange'],
): { camera: MapCamera; updateCamera: UpdateCamera } {
  const [camera, setCamera] = useState(target);
  const cameraRef = useRef(target);
  const frameRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function applyCamera(nextCamera: MapCamera, isGesture: boolean): void {
    cameraRef.current = nextCamera;
    setCamera(nextCamera);
    onCameraChange?.(nextCamera, isGesture);
  }
  const applyAnimatedCamera = useEffectEvent(applyCamera);

  useEffect(() => {
    const startCamera = cameraRef.current;
    if (startCamera === target) return;
    const startTime = performance.now();
    function drawFrame(): void {
      const progress = isMotionReduced ? 1 : (performance.now() - startTime) / CAMERA_ANIMATION_MS;
      applyAnimatedCamera(
        progress < 1 ? interpolateCamera(startCamera, target, 1 - (1 - progress) ** 3) : target,
        false,
      );
      if (progress < 1) frameRef.current = requestAnimationFrame(drawFrame);
    }
    frameRef.current = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameRef.current);
  }, [target, isMotionReduced]);

  return {
    camera,
    updateCamera(getNextCamera) {
      cancelAnimationFrame(frameRef.current);
      applyCamera(getNextCamera(cameraRef.current), true);
    },
  };
}
