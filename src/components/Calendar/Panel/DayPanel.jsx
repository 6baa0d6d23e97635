import { getMonthKey } from '@larkway/domain/calendarGrid';
import { addDaysToKey } from '@larkway/domain/time';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SHADOWS } from '../../../constants/theme.js';
import { useBackHandler } from '../../../hooks/useBackHandler.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import {
  selectExpandedMode,
  selectSnapIndex,
  setExpandedMode,
} from '../../../store/calendar/view.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { listDayCounts } from '../eventPresentation.js';
import { PagerPage } from '../Pager/PagerPage.jsx';
import { usePager } from '../Pager/usePager.js';
import { useGuardedPress } from '../pressGuard.js';
import { useCalendarMonth } from '../useCalendarMonth.js';
import { EXPANDED_FRACTION, EXPANDED_INDEX } from './geometry.js';
import { PanelBody } from './PanelBody.jsx';
import { PanelHandle } from './PanelHandle.jsx';
import { PanelHeader } from './PanelHeader.jsx';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled.js';
import { usePanelDrag } from './usePanelDrag.js';
import { usePanelWheel } from './usePanelWheel.js';

const MODE_ICONS = { list: 'format-list-bulleted', timeline: 'view-day-outline' };

export function DayPanel({ dayKey, today, motion, width, onSelectDay }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const snapIndex = useSelector(selectSnapIndex);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const mode = useSelector(selectExpandedMode) ?? (isScreenReaderEnabled ? 'list' : 'timeline');
  const otherMode = mode === 'list' ? 'timeline' : 'list';
  const { query, getDay } = useCalendarMonth(getMonthKey(dayKey));
  const day = getDay(dayKey);
  const [headerHeight, setHeaderHeight] = useState(0);

  const shiftDay = (dayCount) => onSelectDay(addDaysToKey(dayKey, dayCount));
  const addEvent = useGuardedPress(() => navigation.navigate('event-form', { dayKey }));
  const toggleMode = useGuardedPress(() => dispatch(setExpandedMode(otherMode)));

  const pager = usePager(width, shiftDay);
  const gesture = useCompetingGestures(usePanelDrag(motion, headerHeight), pager.gesture);
  const handleWheel = usePanelWheel(motion);
  useBackHandler(isFocused && snapIndex > 0, () => motion.snapToIndex(snapIndex - 1));

  const restoreScrollOffset = useEffectEvent(motion.restoreScrollOffset);
  useEffect(() => {
    restoreScrollOffset();
  }, [dayKey, mode]);

  const { fraction, areaHeight } = motion;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - fraction.get()) * areaHeight }],
  }));
  const surfaceStyle = {
    height: EXPANDED_FRACTION * areaHeight,
    backgroundColor: colors.background,
    // The solid shadow fills the gap below the panel when it is pulled past its top.
    boxShadow: `0 48px 0 ${colors.background}, ${SHADOWS.raised}`,
  };

  return (
    <Animated.View testID="day-panel" style={[styles.panel, surfaceStyle, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onWheel={handleWheel} style={contentStyles.fill}>
          <PanelHandle snapIndex={snapIndex} onSnap={motion.snapToIndex} onShiftDay={shiftDay} />
          <PanelHeader
            dayKey={dayKey}
            isToday={dayKey === today}
            summary={
              !day && query.isFetching ? t('states.loading') : listDayCounts(day, t).join(' · ')
            }
            toggle={
              snapIndex === EXPANDED_INDEX && {
                icon: MODE_ICONS[otherMode],
                label: t(`screens.calendar.showMode.${otherMode}`),
                onPress: toggleMode,
              }
            }
            onAdd={addEvent}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          />
          <View style={styles.body}>
            <PagerPage pager={pager} offset={0}>
              <PanelBody
                dayKey={dayKey}
                day={day}
                query={query}
                mode={mode}
                motion={motion}
                isScreenReaderEnabled={isScreenReaderEnabled}
              />
            </PagerPage>
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  body: { flex: 1, overflow: 'hidden' },
});
