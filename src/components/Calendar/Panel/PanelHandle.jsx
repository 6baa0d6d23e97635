import { useIsFocused } from '@react-navigation/native';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { RADIUS } from '../../../constants/theme.js';
import { useBackHandler } from '../../../hooks/useBackHandler.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectSnapIndex } from '../../../store/calendar/view.js';
import { clampValue, COLLAPSED_INDEX, EXPANDED_INDEX, SNAP_NAMES } from '../geometry.js';
import { useGuardedPress } from '../pressGuard.js';

const MAX_TAP_DISTANCE = 8;
const MAX_TAP_DURATION_MS = 2000;

/** A component of its own, so that a change of tab does not render the handle and its gesture. */
function BackButtonListener({ onBack }) {
  useBackHandler(useIsFocused(), onBack);
  return null;
}

/**
 * Fills its parent, and reaches every height without a drag: by a tap, the arrow keys, Android's
 * Back or a screen reader's adjust. It is not a Pressable, which would render as each drag begins.
 */
export function PanelHandle({ onSnap, onShiftDay }) {
  const { t } = useTranslation();
  const snapIndex = useSelector(selectSnapIndex);
  const describeHeight = (index) => t(`screens.calendar.heights.${SNAP_NAMES[index]}`);

  function moveToIndex(index) {
    const nextIndex = clampValue(index, COLLAPSED_INDEX, EXPANDED_INDEX);
    onSnap(nextIndex);
    AccessibilityInfo.announceForAccessibility(describeHeight(nextIndex));
  }

  const actions = {
    activate: () => moveToIndex((snapIndex + 1) % SNAP_NAMES.length),
    increment: () => moveToIndex(snapIndex + 1),
    decrement: () => moveToIndex(snapIndex - 1),
  };
  const keyActions = {
    ArrowUp: actions.increment,
    ArrowDown: actions.decrement,
    Home: () => moveToIndex(COLLAPSED_INDEX),
    End: () => moveToIndex(EXPANDED_INDEX),
    ArrowLeft: () => onShiftDay(-1),
    ArrowRight: () => onShiftDay(1),
  };
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: useGuardedPress(actions.activate),
  });

  function handleKeyDown(event) {
    const action = keyActions[event.nativeEvent.key];
    if (!action) return;
    event.preventDefault();
    action();
  }

  return (
    <>
      {snapIndex > COLLAPSED_INDEX && <BackButtonListener onBack={actions.decrement} />}
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          tabIndex={0}
          accessibilityRole="adjustable"
          aria-label={t('screens.calendar.panelHeight')}
          aria-valuemin={COLLAPSED_INDEX}
          aria-valuemax={EXPANDED_INDEX}
          aria-valuenow={snapIndex}
          aria-valuetext={describeHeight(snapIndex)}
          accessibilityActions={Object.keys(actions).map((name) => ({ name }))}
          onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]()}
          onKeyDown={handleKeyDown}
          style={[StyleSheet.absoluteFill, styles.handle]}
        />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({ handle: { borderRadius: RADIUS.sheet, outlineOffset: -3 } });
