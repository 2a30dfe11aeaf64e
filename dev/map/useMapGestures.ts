import { useRef, useState, type RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import {
  clampZoom,
  getPointAtOffset,
  type MapCamera,
  type Offset,
  type Point,
} from '../../src/utils/geometry';
import type { UpdateCamera } from './useFakeCamera';

const DRAG_THRESHOLD = 6;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/** The midpoint of the touches on the page, and the distance between two of them. */
interface TouchState extends Offset {
  spread: number;
  touchCount: number;
}

interface WheelEvent {
  deltaY: number;
  pageX: number;
  pageY: number;
}

interface MapGestures {
  gestureProps: ViewProps & { ref: RefObject<View | null>; onWheel: (event: WheelEvent) => void };
  isDragging: boolean;
  handleBackgroundPress(event: GestureResponderEvent): void;
}

function readTouchState({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    touchCount: nativeEvent.touches.length,
  };
}

/** Zooms by `zoomChange` and moves the map so that what was at offset `from` ends up at `to`. */
function transformCamera(camera: MapCamera, from: Offset, to: Offset, zoomChange: number): MapCamera {
  const zoom = clampZoom(camera.zoom + zoomChange);
  return { ...getPointAtOffset({ ...getPointAtOffset(camera, from), zoom }, { x: -to.x, y: -to.y }), zoom };
}

/** Drag with a finger or the mouse, pinch, and the browser's wheel. */
export function useMapGestures(options: {
  camera: MapCamera;
  updateCamera: UpdateCamera;
  onPress?: (point: Point) => void;
}): MapGestures {
  const { camera, updateCamera, onPress } = options;
  const ref = useRef<View>(null);
  const lastTouchRef = useRef<TouchState>({ x: 0, y: 0, spread: 0, touchCount: 0 });
  const [isDragging, setIsDragging] = useState(false);

  function withMapOffset(pagePoint: Offset, handleOffset: (offset: Offset) => void): void {
    ref.current?.measureInWindow((left, top, width, height) =>
      handleOffset({ x: pagePoint.x - left - width / 2, y: pagePoint.y - top - height / 2 }),
    );
  }

  function handleMove(event: GestureResponderEvent): void {
    const [previous, current] = [lastTouchRef.current, readTouchState(event)];
    lastTouchRef.current = current;
    if (previous.touchCount !== current.touchCount) return;
    const zoomChange = previous.spread && current.spread ? Math.log2(current.spread / previous.spread) : 0;
    withMapOffset(current, (to) => {
      const from = { x: to.x + previous.x - current.x, y: to.y + previous.y - current.y };
      updateCamera((currentCamera) => transformCamera(currentCamera, from, to, zoomChange));
    });
  }

  return {
    isDragging,
    handleBackgroundPress: ({ nativeEvent: { pageX, pageY } }) =>
      withMapOffset({ x: pageX, y: pageY }, (offset) => onPress?.(getPointAtOffset(camera, offset))),
    gestureProps: {
      ref,
      onStartShouldSetResponderCapture(event) {
        lastTouchRef.current = readTouchState(event);
        return lastTouchRef.current.touchCount > 1;
      },
      onMoveShouldSetResponderCapture(event) {
        const [start, current] = [lastTouchRef.current, readTouchState(event)];
        return Math.hypot(current.x - start.x, current.y - start.y) > DRAG_THRESHOLD;
      },
      onResponderGrant: () => setIsDragging(true),
      onResponderMove: handleMove,
      onResponderTerminationRequest: () => false,
      onResponderRelease: () => setIsDragging(false),
      onResponderTerminate: () => setIsDragging(false),
      onWheel: ({ deltaY, pageX, pageY }) =>
        withMapOffset({ x: pageX, y: pageY }, (offset) =>
          updateCamera((currentCamera) =>
            transformCamera(currentCamera, offset, offset, -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
          ),
        ),
    },
  };
}
