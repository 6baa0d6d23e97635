import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const ZOOM_STEPS = [2, 4];
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
const SWIPE_DISTANCE = 60;

/** Keeps an `offset` from revealing anything beyond content of `length` at `scale`. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/**
 * Pinch, double tap and pan for content of `width` by `height`. A new `contentKey` resets the zoom.
 * Unzoomed, a swipe calls `onSwipe(1 or -1)`.
 */
export function useZoom({ width, height, contentKey, onSwipe }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  useEffect(() => scale.set(1), [scale, contentKey]);

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      if (scale.get() > 1) {
        scale.set(withTiming(1));
        return;
      }
      // The tapped point stays under the finger.
      offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
      offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
      scale.set(withTiming(DOUBLE_TAP_SCALE));
    },
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const panGesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  /** Zooms to the next step, and after the last one back out. */
  const stepZoom = () => scale.set(withTiming(ZOOM_STEPS.find((step) => step > scale.get()) ?? 1));

  const gesture = useSimultaneousGestures(doubleTapGesture, pinchGesture, panGesture);
  return { gesture, zoomStyle, stepZoom };
}
