import { use, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue, PROJECTION_SECONDS } from '../geometry.js';
import { allowPresses, blockPresses, PressGuardContext } from '../pressGuard.js';

const ACTIVATION_DISTANCE = 12;
const MAX_VERTICAL_DISTANCE = 24;
const TURN_FRACTION = 0.25;
export const TURN_DURATION_MS = 220;
const TIMING_CONFIG = { duration: TURN_DURATION_MS, easing: Easing.out(Easing.cubic) };

/**
 * Endless sideways paging for PagerPage. A swipe calls `onTurn(direction)`, with 1 for forward.
 * `turnCount` sums the turns, so a turn moves no page and never has to recenter them.
 */
export function usePager(pageWidth, onTurn) {
  const pressGuard = use(PressGuardContext);
  const [turnCount, setTurnCount] = useState(0);
  const targetIndex = useSharedValue(0);
  const position = useSharedValue(0);

  // The ref keeps the gesture's configuration stable across renders.
  const onTurnRef = useRef(onTurn);
  useLayoutEffect(() => {
    onTurnRef.current = onTurn;
  });

  const config = useMemo(() => {
    function turnPage(direction) {
      setTurnCount((count) => count + direction);
      onTurnRef.current(direction);
    }

    return {
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
      onBegin: () => {
        'worklet';
        allowPresses(pressGuard);
      },
      onUpdate: ({ changeX }) => {
        'worklet';
        const index = targetIndex.get();
        position.set(clampValue(position.get() - changeX / pageWidth, index - 1, index + 1));
      },
      onDeactivate: ({ translationX, velocityX, canceled }) => {
        'worklet';
        const pageDistance = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
        if (!canceled && Math.abs(pageDistance) > TURN_FRACTION) {
          targetIndex.set(targetIndex.get() + Math.sign(pageDistance));
          scheduleOnRN(turnPage, Math.sign(pageDistance));
        }
        position.set(withTiming(targetIndex.get(), TIMING_CONFIG));
        blockPresses(pressGuard);
      },
    };
  }, [pageWidth, pressGuard, targetIndex, position]);

  const gesture = usePanGesture(config);
  return { gesture, turnCount, pageWidth, position };
}
