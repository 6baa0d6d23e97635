import {
  addMonthsToKey,
  addWeeksToKey,
  getDefaultDayKey,
  getMonthIndex,
  getMonthKey,
} from '@larkway/domain/calendarGrid';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { selectSnapIndex } from '../../../store/calendar/view.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { COLLAPSED_INDEX, EXPANDED_INDEX } from '../geometry.js';
import { PagerPage } from '../Pager/PagerPage.jsx';
import { PagerPages } from '../Pager/PagerPages.jsx';
import { usePager } from '../Pager/usePager.js';
import { MonthGrid } from './MonthGrid.jsx';
import { WeekStrip } from './WeekStrip.jsx';

// While folded, the adjacent months stay mounted at a page offset that no swipe reaches.
const FOLDED_SPACING = 3;

/** A swipe changes the month or, once the month has folded into a week, the week. */
export function MonthView({ selectedDayKey, today, motion, width, onSelectDay }) {
  const snapIndex = useSelector(selectSnapIndex);
  const isFolded = snapIndex === EXPANDED_INDEX;
  const monthKey = getMonthKey(selectedDayKey);
  // Deferred, so that a turn paints without rendering the month that it reveals.
  const activeMonthKey = useDeferredValue(monthKey);
  const shiftMonth = (monthCount) =>
    monthCount === 0
      ? selectedDayKey
      : getDefaultDayKey(addMonthsToKey(monthKey, monthCount), today);
  const pager = usePager(width, (direction) =>
    onSelectDay(isFolded ? addWeeksToKey(selectedDayKey, direction) : shiftMonth(direction))
  );
  const cellProps = { today, areaHeight: motion.areaHeight, onSelectDay };

  return (
    <GestureDetector gesture={pager.gesture}>
      <View collapsable={false} style={contentStyles.fill}>
        <PagerPages
          pager={pager}
          currentIndex={getMonthIndex(monthKey)}
          spacing={isFolded ? FOLDED_SPACING : 1}
          renderPage={(offset, isSettled) => (
            <MonthGrid
              {...cellProps}
              motion={motion}
              selectedDayKey={shiftMonth(offset)}
              isActive={addMonthsToKey(monthKey, offset) === activeMonthKey}
              isFolded={isFolded && offset === 0}
              hasLabels={isSettled || snapIndex === COLLAPSED_INDEX}
              hasTestIds={isSettled}
            />
          )}
        />
        {isFolded &&
          [-1, 1].map((offset) => (
            <PagerPage key={offset} pager={pager} offset={offset}>
              <WeekStrip {...cellProps} selectedDayKey={addWeeksToKey(selectedDayKey, offset)} />
            </PagerPage>
          ))}
      </View>
    </GestureDetector>
  );
}
