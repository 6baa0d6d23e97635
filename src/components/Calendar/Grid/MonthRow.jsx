import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { getInactiveProps } from '../inactiveProps.js';
import {
  COLLAPSED_FRACTION,
  EXPANDED_FRACTION,
  getProgress,
  getRowHeight,
  getRowTop,
  HALF_FRACTION,
} from '../Panel/geometry.js';
import { DayCellRow } from './DayCellRow.jsx';
import { DayLabels } from './DayLabels.jsx';
import { CELL_EXTRA_HEIGHT, getNumberSize } from './dimensions.js';

const LABELS_HIDDEN_FRACTION = 0.38;

/** A week of the month. It is laid out once at its tallest; only transforms and opacity follow the panel. */
export const MonthRow = memo(function MonthRow({
  rowIndex,
  rowCount,
  selectedRowIndex,
  fraction,
  isHidden,
  ...cellProps
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { dayKeys, getDay, areaHeight } = cellProps;
  const height = getRowHeight(COLLAPSED_FRACTION, areaHeight, rowCount);
  const labelsTop = getNumberSize(areaHeight) + CELL_EXTRA_HEIGHT + 1;

  const rowStyle = useAnimatedStyle(() => ({
    opacity:
      rowIndex === selectedRowIndex
        ? 1
        : getProgress(fraction.get(), EXPANDED_FRACTION, HALF_FRACTION),
    transform: [
      {
        translateY: getRowTop({
          fraction: fraction.get(),
          areaHeight,
          rowCount,
          rowIndex,
          selectedRowIndex,
        }),
      },
    ],
  }));
  const labelsStyle = useAnimatedStyle(() => ({
    opacity: getProgress(fraction.get(), LABELS_HIDDEN_FRACTION, COLLAPSED_FRACTION),
  }));

  return (
    <Animated.View
      {...getInactiveProps(isHidden)}
      style={[styles.row, isHidden && styles.hidden, { height }, rowStyle]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          styles.labels,
          { paddingTop: labelsTop, borderColor: colors.divider },
          labelsStyle,
        ]}
      >
        {dayKeys.map((dayKey) => (
          <DayLabels key={dayKey} day={getDay(dayKey)} height={height - labelsTop} t={t} />
        ))}
      </Animated.View>
      <DayCellRow {...cellProps} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  hidden: { pointerEvents: 'none' },
  labels: { flexDirection: 'row', borderTopWidth: 1, pointerEvents: 'none' },
});
