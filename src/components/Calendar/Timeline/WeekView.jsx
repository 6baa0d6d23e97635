import { addWeeksToKey, getWeekIndex } from '@larkway/domain/calendarGrid';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { selectSnapIndex } from '../../../store/calendar/view.js';
import { selectLocale } from '../../../store/preferences.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { FadingView } from '../FadingView.jsx';
import { EXPANDED_FRACTION, EXPANDED_INDEX, HALF_FRACTION, SNAP_FRACTIONS } from '../geometry.js';
import { WeekStrip } from '../Grid/WeekStrip.jsx';
import { PagerPages } from '../Pager/PagerPages.jsx';
import { usePager } from '../Pager/usePager.js';
import { WeekColumns } from './WeekColumns.jsx';
import { WeekHours } from './WeekHours.jsx';

export const WEEK_GUTTER_WIDTH = 48;
const HOUR_HEIGHT = 38;

/** The seven-day strip over a time grid. A swipe on either changes the week. */
export function WeekView({ selectedDayKey, today, motion, width, onSelectDay }) {
  const { firstWeekday } = useSelector(selectLocale);
  const snapIndex = useSelector(selectSnapIndex);
  const pager = usePager(width - WEEK_GUTTER_WIDTH, (direction) =>
    onSelectDay(addWeeksToKey(selectedDayKey, direction))
  );

  const renderPages = (renderWeek) => (
    <View style={styles.pages}>
      <PagerPages
        pager={pager}
        currentIndex={getWeekIndex(selectedDayKey, firstWeekday)}
        renderPage={(offset, isSettled) =>
          renderWeek(addWeeksToKey(selectedDayKey, offset), isSettled)
        }
      />
    </View>
  );

  return (
    <GestureDetector gesture={pager.gesture} touchAction="pan-y">
      <View collapsable={false} style={contentStyles.fill}>
        <View style={styles.strip}>
          {renderPages((dayKey, isSettled) => (
            <WeekStrip
              selectedDayKey={dayKey}
              today={today}
              areaHeight={motion.areaHeight}
              hasTestIds={isSettled}
              onSelectDay={onSelectDay}
            />
          ))}
        </View>
        <FadingView
          isInactive={snapIndex === EXPANDED_INDEX}
          fraction={motion.fraction}
          hiddenAt={EXPANDED_FRACTION}
          shownAt={HALF_FRACTION}
          style={contentStyles.fill}
        >
          <WeekHours
            selectedDayKey={selectedDayKey}
            hourHeight={HOUR_HEIGHT}
            coveredHeight={SNAP_FRACTIONS[snapIndex] * motion.areaHeight}
          >
            {renderPages((dayKey) => (
              <WeekColumns dayKey={dayKey} today={today} hourHeight={HOUR_HEIGHT} />
            ))}
          </WeekHours>
        </FadingView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { height: MIN_TARGET_SIZE },
  pages: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: WEEK_GUTTER_WIDTH,
    right: 0,
    overflow: 'hidden',
  },
});
