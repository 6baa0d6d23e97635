import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { FadingView } from '../FadingView.jsx';
import {
  COLLAPSED_FRACTION,
  EXPANDED_FRACTION,
  getProgress,
  getRowHeight,
  getRowTop,
  HALF_FRACTION,
  LOW_FADE_FRACTION,
} from '../geometry.js';
import { MovingView } from '../MovingView.jsx';
import { DayCellRow } from './DayCellRow.jsx';
import { DayLabels } from './DayLabels.jsx';
import { CELL_EXTRA_HEIGHT, getNumberSize } from './dimensions.js';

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
      <DayCellRow {...cellProps} />
      <FadingView
        isInactive
        fraction={fraction}
        hiddenAt={LOW_FADE_FRACTION}
        shownAt={COLLAPSED_FRACTION}
        style={[
          StyleSheet.absoluteFill,
          styles.labels,
          { paddingTop: labelsTop, borderColor: colors.divider },
        ]}
      >
        {dayKeys.map((dayKey) => (
          <DayLabels key={dayKey} day={getDay(dayKey)} height={height - labelsTop} t={t} />
        ))}
      </FadingView>
    </MovingView>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  labels: { flexDirection: 'row', borderTopWidth: 1 },
});
