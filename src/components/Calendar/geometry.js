// A fraction is the panel's height divided by the height of the calendar area. Distances and
// velocities are positive upward.

export const SNAP_NAMES = ['collapsed', 'half', 'expanded'];
export const SNAP_FRACTIONS = [0.25, 0.5, 0.9];
export const [COLLAPSED_FRACTION, HALF_FRACTION, EXPANDED_FRACTION] = SNAP_FRACTIONS;
export const COLLAPSED_INDEX = 0;
export const HALF_INDEX = 1;
export const EXPANDED_INDEX = 2;
/** The FadingView range of what belongs to the collapsed height. */
export const COLLAPSED_FADE = { hiddenAt: 0.38, shownAt: COLLAPSED_FRACTION };

/** In area heights per second. */
export const FLICK_VELOCITY = 0.6;
/** A released drag is judged by where it would be after coasting for this long. */
export const PROJECTION_SECONDS = 0.15;
export const MAX_OVERSHOOT = 0.025;
const RESISTANCE_RANGE = 0.08;
const TOLERANCE = 1e-6;
export const MIN_ROW_HEIGHT = 34;

export function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns how far `fraction` is from `start` to `end`, between 0 and 1. */
export function getProgress(fraction, start, end) {
  'worklet';
  return clampValue((fraction - start) / (end - start), 0, 1);
}

export function isFullyExpanded(fraction) {
  'worklet';
  return Math.abs(fraction - EXPANDED_FRACTION) < TOLERANCE;
}

/** Maps the dragged fraction to the shown one, which passes either end by less than MAX_OVERSHOOT. */
export function applyResistance(fraction) {
  'worklet';
  const boundedFraction = clampValue(fraction, COLLAPSED_FRACTION, EXPANDED_FRACTION);
  const excess = fraction - boundedFraction;
  return boundedFraction + (MAX_OVERSHOOT * excess) / (Math.abs(excess) + RESISTANCE_RANGE);
}

/** Returns the part of `distance` that scrolls the content. The rest moves the panel. */
export function getScrollDistance({
  distance,
  fraction,
  areaHeight,
  scrollOffset,
  maxScrollOffset,
}) {
  'worklet';
  const distancePastTop = (fraction - EXPANDED_FRACTION) * areaHeight + distance;
  if (distance > 0)
    return clampValue(distancePastTop, 0, Math.min(distance, maxScrollOffset - scrollOffset));
  return fraction < EXPANDED_FRACTION - TOLERANCE
    ? 0
    : clampValue(distancePastTop, -scrollOffset, 0);
}

/** Returns the snap nearest to where the panel would coast. A flick never ends behind its release. */
export function chooseSnapIndex(fraction, velocity) {
  'worklet';
  const projectedFraction = fraction + velocity * PROJECTION_SECONDS;
  const distances = SNAP_FRACTIONS.map((snapFraction) =>
    Math.abs(snapFraction - projectedFraction)
  );
  const nearestIndex = distances.indexOf(Math.min(...distances));
  const direction = Math.abs(velocity) >= FLICK_VELOCITY ? Math.sign(velocity) : 0;
  const isBehind = (SNAP_FRACTIONS[nearestIndex] - fraction) * direction < -TOLERANCE;
  return clampValue(nearestIndex + (isBehind ? direction : 0), COLLAPSED_INDEX, EXPANDED_INDEX);
}

/** Rows share the space above the panel, and stop shrinking at half height. */
export function getRowHeight(fraction, areaHeight, rowCount) {
  'worklet';
  return Math.max(
    ((1 - Math.min(fraction, HALF_FRACTION)) * areaHeight) / rowCount,
    MIN_ROW_HEIGHT
  );
}

/** Returns the top of a week's row. Above half height, the selected row slides to the top. */
export function getRowTop({ fraction, areaHeight, rowCount, rowIndex, selectedRowIndex }) {
  'worklet';
  const rowHeight = getRowHeight(fraction, areaHeight, rowCount);
  const selectedTop = selectedRowIndex * rowHeight;
  const foldShift = selectedTop * getProgress(fraction, HALF_FRACTION, EXPANDED_FRACTION);
  const coveredHeight = selectedTop + rowHeight - (1 - fraction) * areaHeight;
  return rowIndex * rowHeight - clampValue(coveredHeight, foldShift, selectedTop);
}
