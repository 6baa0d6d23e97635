import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { SheetHandle } from '../../Dialogs/SheetHandle.jsx';
import { useGuardedPress } from '../pressGuard.js';
import { clampValue, COLLAPSED_INDEX, EXPANDED_INDEX, SNAP_NAMES } from './geometry.js';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Reaches every height without a drag: by a press, the arrow keys or a screen reader's adjust. */
export function PanelHandle({ snapIndex, onSnap, onShiftDay }) {
  const { t } = useTranslation();
  const describeHeight = (index) => t(`screens.calendar.heights.${SNAP_NAMES[index]}`);

  function moveToIndex(index) {
    const nextIndex = clampValue(index, COLLAPSED_INDEX, EXPANDED_INDEX);
    onSnap(nextIndex);
    AccessibilityInfo.announceForAccessibility(describeHeight(nextIndex));
  }

  const cycleHeight = useGuardedPress(() => moveToIndex((snapIndex + 1) % SNAP_NAMES.length));

  const keyActions = {
    ArrowUp: () => moveToIndex(snapIndex + 1),
    ArrowDown: () => moveToIndex(snapIndex - 1),
    Home: () => moveToIndex(COLLAPSED_INDEX),
    End: () => moveToIndex(EXPANDED_INDEX),
    ArrowLeft: () => onShiftDay(-1),
    ArrowRight: () => onShiftDay(1),
  };

  function handleKeyDown(event) {
    const action = keyActions[event.nativeEvent.key];
    if (!action) return;
    event.preventDefault();
    action();
  }

  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label={t('screens.calendar.panelHeight')}
      aria-valuemin={COLLAPSED_INDEX}
      aria-valuemax={EXPANDED_INDEX}
      aria-valuenow={snapIndex}
      aria-valuetext={describeHeight(snapIndex)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveToIndex(snapIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={handleKeyDown}
      onPress={cycleHeight}
      style={styles.handle}
    >
      <SheetHandle />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: '35%',
    width: '30%',
    height: MIN_TARGET_SIZE,
  },
});
