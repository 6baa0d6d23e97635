import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { selectSnapIndex, setExpandedMode } from '../../../store/calendar/view.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { getInactiveProps } from '../inactiveProps.js';
import { DayTimeline } from '../Timeline/DayTimeline.jsx';
import { DayAgenda } from './DayAgenda.jsx';
import { EXPANDED_FRACTION, EXPANDED_INDEX, getProgress, SNAP_FRACTIONS } from './geometry.js';
import { MonthStatus } from './MonthStatus.jsx';

const FADE_START_FRACTION = 0.64;
const FADE_END_FRACTION = 0.76;

/** The day's list, and over it the timeline, which fades in as the panel rises. */
export function PanelBody({ dayKey, day, query, mode, motion, isScreenReaderEnabled }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const snapIndex = useSelector(selectSnapIndex);
  const isTimelineShown = mode === 'timeline' && snapIndex === EXPANDED_INDEX;

  // An unseen timeline renders after the rest of a change of day has been painted.
  const deferredDayKey = useDeferredValue(dayKey);
  const deferredDay = useDeferredValue(day, null);
  const timelineProps = isTimelineShown
    ? { dayKey, day }
    : { dayKey: deferredDayKey, day: deferredDay };

  const { fraction, areaHeight } = motion;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: getProgress(fraction.get(), FADE_START_FRACTION, FADE_END_FRACTION),
  }));
  // A screen reader scrolls the list itself, so the list must end where the visible panel does.
  const hiddenHeight = isScreenReaderEnabled
    ? (EXPANDED_FRACTION - SNAP_FRACTIONS[snapIndex]) * areaHeight
    : 0;

  function revealFocusedRow({ nativeEvent }) {
    if (nativeEvent.key !== 'Tab' || snapIndex === EXPANDED_INDEX) return;
    dispatch(setExpandedMode('list'));
    motion.snapToIndex(EXPANDED_INDEX);
  }

  return (
    <View style={[contentStyles.fill, contentStyles.column]}>
      <MonthStatus query={query} />
      {day && (
        <View style={contentStyles.fill}>
          <View
            {...getInactiveProps(isTimelineShown)}
            onKeyUp={revealFocusedRow}
            style={[contentStyles.fill, { marginBottom: hiddenHeight }]}
          >
            <DayAgenda
              dayKey={dayKey}
              day={day}
              motion={motion}
              isLinked={mode === 'list'}
              hasOwnScrolling={isScreenReaderEnabled}
            />
          </View>
          {mode === 'timeline' && (
            <Animated.View
              {...getInactiveProps(!isTimelineShown)}
              style={[
                StyleSheet.absoluteFill,
                !isTimelineShown && styles.inactive,
                { backgroundColor: colors.background },
                fadeStyle,
              ]}
            >
              {timelineProps.day && (
                <DayTimeline
                  {...timelineProps}
                  motion={motion}
                  hasOwnScrolling={isScreenReaderEnabled}
                />
              )}
            </Animated.View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ inactive: { pointerEvents: 'none' } });
