import { use, useMemo } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { allowPresses, blockPresses, PressGuardContext } from '../pressGuard.js';

const ACTIVATION_DISTANCE = 8;

/** Returns the vertical pan. A touch within `headerHeight` moves the panel and never its content. */
export function usePanelDrag(motion, headerHeight) {
  const pressGuard = use(PressGuardContext);
  const canScroll = useSharedValue(false);
  const isHolding = useSharedValue(false);

  const config = useMemo(() => {
    const { areaHeight, isMoving, stopAnimations, applyDrag, releaseDrag } = motion;

    const releaseHold = (velocity) => {
      'worklet';
      if (!isHolding.get()) return;
      isHolding.set(false);
      blockPresses(pressGuard);
      releaseDrag(velocity, canScroll.get());
    };

    return {
      activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onBegin: ({ y }) => {
        'worklet';
        allowPresses(pressGuard);
        canScroll.set(y > headerHeight);
        // Touching a moving panel catches it.
        isHolding.set(isMoving.get());
        if (isMoving.get()) stopAnimations();
      },
      onActivate: () => {
        'worklet';
        isHolding.set(true);
      },
      onUpdate: ({ changeY }) => {
        'worklet';
        applyDrag(-changeY, canScroll.get());
      },
      onDeactivate: ({ velocityY }) => {
        'worklet';
        releaseHold(-velocityY / areaHeight);
      },
      onFinalize: () => {
        'worklet';
        releaseHold(0);
      },
    };
  }, [motion, headerHeight, pressGuard, canScroll, isHolding]);

  return usePanGesture(config);
}
