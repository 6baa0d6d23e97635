import { useMemo, useState } from 'react';
import {
  cancelAnimation,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'react-redux';
import { selectPanelPosition, updatePanelPosition } from '../../../store/calendar/view.js';
import {
  applyResistance,
  chooseSnapIndex,
  EXPANDED_INDEX,
  getScrollDistance,
  isFullyExpanded,
  SNAP_FRACTIONS,
} from '../geometry.js';

const SPRING_CONFIG = { mass: 1, stiffness: 400, damping: 36, overshootClamping: true };

/**
 * Owns the panel's height and scroll offset as shared values, and the worklets that move them.
 * The store learns the position only at rest, so nothing renders during a drag.
 */
export function usePanelMotion(areaHeight) {
  const store = useStore();
  const [initialPosition] = useState(() => selectPanelPosition(store.getState()));
  const targetIndex = useSharedValue(initialPosition.snapIndex);
  const draggedFraction = useSharedValue(SNAP_FRACTIONS[initialPosition.snapIndex]);
  const scrollOffset = useSharedValue(initialPosition.scrollOffset);
  const maxScrollOffset = useSharedValue(0);
  const isMoving = useSharedValue(false);
  const fraction = useDerivedValue(() => applyResistance(draggedFraction.get()));
  const targetFraction = useDerivedValue(() => SNAP_FRACTIONS[targetIndex.get()]);

  return useMemo(() => {
    const storePosition = (position) => store.dispatch(updatePanelPosition(position));

    const handleAnimationEnd = (isFinished) => {
      'worklet';
      if (!isFinished) return;
      isMoving.set(false);
      scheduleOnRN(storePosition, {
        snapIndex: targetIndex.get(),
        scrollOffset: scrollOffset.get(),
      });
    };

    const stopAnimations = () => {
      'worklet';
      cancelAnimation(draggedFraction);
      cancelAnimation(scrollOffset);
    };

    const animateToSnap = (snapIndex, velocity) => {
      'worklet';
      const snapFraction = SNAP_FRACTIONS[snapIndex];
      // A clamped spring that starts away from its target would end at once.
      const isApproaching = (snapFraction - draggedFraction.get()) * velocity > 0;
      const config = { ...SPRING_CONFIG, velocity: isApproaching ? velocity : 0 };
      isMoving.set(true);
      targetIndex.set(snapIndex);
      draggedFraction.set(withSpring(snapFraction, config, handleAnimationEnd));
    };

    const applyDrag = (distance, canScroll) => {
      'worklet';
      const currentOffset = Math.min(scrollOffset.get(), maxScrollOffset.get());
      const scrollDistance = canScroll
        ? getScrollDistance({
            distance,
            areaHeight,
            fraction: draggedFraction.get(),
            scrollOffset: currentOffset,
            maxScrollOffset: maxScrollOffset.get(),
          })
        : 0;
      isMoving.set(true);
      scrollOffset.set(currentOffset + scrollDistance);
      draggedFraction.set(draggedFraction.get() + (distance - scrollDistance) / areaHeight);
    };

    /** `velocity` is in area heights per second. */
    const releaseDrag = (velocity, canScroll) => {
      'worklet';
      if (canScroll && isFullyExpanded(draggedFraction.get()) && scrollOffset.get() > 0) {
        const config = {
          velocity: velocity * areaHeight,
          clamp: [0, maxScrollOffset.get()],
          // The system's own lists keep their momentum under Reduce Motion.
          reduceMotion: ReduceMotion.Never,
        };
        targetIndex.set(EXPANDED_INDEX);
        scrollOffset.set(withDecay(config, handleAnimationEnd));
      } else {
        animateToSnap(chooseSnapIndex(draggedFraction.get(), velocity), velocity);
      }
    };

    function snapToIndex(snapIndex) {
      storePosition({ snapIndex });
      scheduleOnUI(animateToSnap, snapIndex, 0);
    }

    const jumpToOffset = (offset) => {
      'worklet';
      scrollOffset.set(offset);
      // Setting the offset has ended any momentum.
      if (isFullyExpanded(draggedFraction.get())) isMoving.set(false);
    };

    const restoreScrollOffset = () =>
      scheduleOnUI(jumpToOffset, selectPanelPosition(store.getState()).scrollOffset);

    return {
      areaHeight,
      fraction,
      targetFraction,
      scrollOffset,
      maxScrollOffset,
      isMoving,
      stopAnimations,
      applyDrag,
      releaseDrag,
      snapToIndex,
      restoreScrollOffset,
    };
  }, [
    store,
    areaHeight,
    targetIndex,
    draggedFraction,
    fraction,
    targetFraction,
    scrollOffset,
    maxScrollOffset,
    isMoving,
  ]);
}
