import {
  addMonthsToKey,
  DAYS_PER_WEEK,
  getDefaultDayKey,
  getMonthKey,
} from '@larkway/domain/calendarGrid';
import { addDaysToKey } from '@larkway/domain/time';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { selectSnapIndex } from '../../../store/calendar/view.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { DeferredPage } from '../Pager/DeferredPage.jsx';
import { usePager } from '../Pager/usePager.js';
import { EXPANDED_INDEX } from '../Panel/geometry.js';
import { MonthGrid } from './MonthGrid.jsx';
import { WeekStrip } from './WeekStrip.jsx';

// While folded, the adjacent months stay mounted at a page offset that no swipe reaches.
const UNREACHABLE_OFFSET = 3;

/** A swipe changes the month or, once the month has folded into a week, the week. */
export function MonthView({ selectedDayKey, today, motion, width, onSelectDay }) {
  const isFolded = useSelector(selectSnapIndex) === EXPANDED_INDEX;
  const shiftWeek = (weekCount) => addDaysToKey(selectedDayKey, weekCount * DAYS_PER_WEEK);
  const shiftMonth = (monthCount) =>
    monthCount === 0
      ? selectedDayKey
      : getDefaultDayKey(addMonthsToKey(getMonthKey(selectedDayKey), monthCount), today);
  const pager = usePager(width, (direction) =>
    onSelectDay(isFolded ? shiftWeek(direction) : shiftMonth(direction))
  );
  const cellProps = { today, areaHeight: motion.areaHeight, onSelectDay };

  return (
    <GestureDetector gesture={pager.gesture}>
      <View collapsable={false} style={contentStyles.fill}>
        {[-1, 0, 1].map((offset) => (
          <DeferredPage
            key={getMonthKey(shiftMonth(offset))}
            pager={pager}
            offset={isFolded ? offset * UNREACHABLE_OFFSET : offset}
          >
            <MonthGrid
              {...cellProps}
              selectedDayKey={shiftMonth(offset)}
              // Off-screen months skip the frames of a drag.
              fraction={offset === 0 ? motion.fraction : motion.targetFraction}
              isFolded={isFolded && offset === 0}
              isOnScreen={offset === 0}
            />
          </DeferredPage>
        ))}
        {isFolded &&
          [-1, 1].map((offset) => (
            <DeferredPage key={offset} pager={pager} offset={offset}>
              <WeekStrip {...cellProps} selectedDayKey={shiftWeek(offset)} isOnScreen={false} />
            </DeferredPage>
          ))}
      </View>
    </GestureDetector>
  );
}
