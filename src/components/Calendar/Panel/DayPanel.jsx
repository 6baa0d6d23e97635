import { getMonthKey } from '@larkway/domain/calendarGrid';
import { addDaysToKey } from '@larkway/domain/time';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { RADIUS, SHADOWS } from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { selectExpandedMode } from '../../../store/calendar/view.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { EXPANDED_FRACTION, MAX_OVERSHOOT } from '../geometry.js';
import { MovingView } from '../MovingView.jsx';
import { usePager } from '../Pager/usePager.js';
import { useCalendarMonth } from '../useCalendarMonth.js';
import { PanelBody } from './PanelBody.jsx';
import { PanelHeader } from './PanelHeader.jsx';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled.js';
import { usePanelDrag } from './usePanelDrag.js';
import { usePanelWheel } from './usePanelWheel.js';

export const DayPanel = memo(function DayPanel({ dayKey, today, motion, width, onSelectDay }) {
  const { colors } = useTheme();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const defaultMode = useHasLargeText() || isScreenReaderEnabled ? 'list' : 'timeline';
  const mode = useSelector(selectExpandedMode) ?? defaultMode;
  const month = useCalendarMonth(getMonthKey(dayKey));
  const [headerHeight, setHeaderHeight] = useState(0);

  const shiftDay = (dayCount) => onSelectDay(addDaysToKey(dayKey, dayCount));
  const pager = usePager(width, shiftDay);
  const gesture = useCompetingGestures(usePanelDrag(motion, headerHeight), pager.gesture);
  const handleWheel = usePanelWheel(motion);

  const { fraction, areaHeight, restoreScrollOffset } = motion;
  useEffect(() => {
    restoreScrollOffset();
  }, [dayKey, mode, restoreScrollOffset]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - fraction.get()) * areaHeight }],
  }));
  const surfaceStyle = {
    height: EXPANDED_FRACTION * areaHeight,
    backgroundColor: colors.background,
  };

  return (
    <MovingView testID="day-panel" style={[styles.panel, surfaceStyle, positionStyle]}>
      <View style={[styles.overshootFill, surfaceStyle, { height: MAX_OVERSHOOT * areaHeight }]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onWheel={handleWheel} style={contentStyles.fill}>
          <PanelHeader
            dayKey={dayKey}
            day={month.getDay(dayKey)}
            isToday={dayKey === today}
            isFetching={month.query.isFetching}
            mode={mode}
            areaHeight={areaHeight}
            onSnap={motion.snapToIndex}
            onShiftDay={shiftDay}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          />
          <PanelBody
            dayKey={dayKey}
            month={month}
            pager={pager}
            mode={mode}
            motion={motion}
            headerHeight={headerHeight}
            isScreenReaderEnabled={isScreenReaderEnabled}
          />
        </View>
      </GestureDetector>
    </MovingView>
  );
});

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOWS.raised,
  },
  overshootFill: { position: 'absolute', top: '100%', left: 0, right: 0, marginTop: -1 },
});
