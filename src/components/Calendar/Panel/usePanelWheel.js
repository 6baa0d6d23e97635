import { useEffect, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { FLICK_VELOCITY, isFullyExpanded } from '../geometry.js';

const RELEASE_DELAY_MS = 120;

/** Returns an `onWheel` handler. A wheel acts as a drag that is released once its events pause. */
export function usePanelWheel({ applyDrag, releaseDrag, fraction }) {
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const releaseWheel = (direction) => {
    'worklet';
    releaseDrag(isFullyExpanded(fraction.get()) ? 0 : direction * FLICK_VELOCITY, true);
  };

  return ({ deltaY }) => {
    scheduleOnUI(applyDrag, deltaY, true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => scheduleOnUI(releaseWheel, Math.sign(deltaY)),
      RELEASE_DELAY_MS
    );
  };
}
