import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import {
  COLLAPSED_FRACTION,
  EXPANDED_FRACTION,
  getProgress,
  getRowHeight,
  getRowTop,
  HALF_FRACTION,
} from '../geometry.js';
import { MovingView } from '../MovingView.jsx';
import { DayCells } from './DayCells.jsx';
import { CELL_EXTRA_HEIGHT, getNumberSize } from './dimensions.js';
import { WeekLabels } from './WeekLabels.jsx';

/** A week of the month. It is laid out once at its tallest; only transforms and opacity follow the panel. */
export const MonthRow = memo(function MonthRow({
  rowIndex,
  rowCount,
  selectedRowIndex,
  fraction,
  isHidden,
  hasLabels,
  ...cellProps
}) {
  const { dayKeys, getDay, areaHeight } = cellProps;
  const height = getRowHeight(COLLAPSED_FRACTION, areaHeight, rowCount);
  const labelsTop = getNumberSize(areaHeight) + CELL_EXTRA_HEIGHT + 1;

  const rowStyle = useAnimatedStyle(() => {
    const row = { fraction: fraction.get(), areaHeight, rowCount, rowIndex, selectedRowIndex };
    const opacity = getProgress(row.fraction, EXPANDED_FRACTION, HALF_FRACTION);
    return {
      opacity: rowIndex === selectedRowIndex ? 1 : opacity,
      transform: [{ translateY: getRowTop(row) }],
    };
  });

  return (
    <MovingView isInactive={isHidden} style={[styles.row, { height }, rowStyle]}>
      <DayCells {...cellProps} />
      {hasLabels && (
        <WeekLabels
          dayKeys={dayKeys}
          getDay={getDay}
          fraction={fraction}
          top={labelsTop}
          bottom={height}
        />
      )}
    </MovingView>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
});
