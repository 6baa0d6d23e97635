import { findNextItem, listAgendaItems } from '@larkway/domain/calendarDays';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { selectSnapIndex, setExpandedMode } from '../../../store/calendar/view.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { FadingView } from '../FadingView.jsx';
import {
  COLLAPSED_FADE,
  COLLAPSED_INDEX,
  EXPANDED_FRACTION,
  EXPANDED_INDEX,
  SNAP_FRACTIONS,
} from '../geometry.js';
import { MovingView } from '../MovingView.jsx';
import { DayTimeline } from '../Timeline/DayTimeline.jsx';
import { useClockSelector } from '../useClockSelector.js';
import { useSettledValue } from '../useSettledValue.js';
import { AgendaItem } from './AgendaItem.jsx';
import { CompactRow } from './CompactRow.jsx';
import { DayAgenda } from './DayAgenda.jsx';

const TIMELINE_FADE = { hiddenAt: 0.64, shownAt: 0.76 };

/**
 * The day's list, under the layers that fade in with the panel's height: the timeline as it rises,
 * and the next item's line as it collapses, if no row fits there (`collapsedRowCount`).
 */
export const DayPage = memo(function DayPage({
  dayKey,
  day,
  isCurrent,
  mode,
  motion,
  collapsedRowCount,
  isScreenReaderEnabled,
}) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const snapIndex = useSelector(selectSnapIndex);
  const items = useMemo(() => listAgendaItems(day), [day]);
  const nextIndex = useClockSelector((now) => items.indexOf(findNextItem(items, now)));
  const { fraction, areaHeight } = motion;

  const hasRoomForRow = collapsedRowCount > 0;
  const isCollapsed = snapIndex === COLLAPSED_INDEX;
  const isLineShown = !hasRoomForRow && isCollapsed;
  const isTimelineShown = mode === 'timeline' && snapIndex === EXPANDED_INDEX;
  // A drag can reveal the current day's timeline, and a swipe at full height an adjacent day's.
  const isTimelineDrawnAhead = useSettledValue(isCurrent || isTimelineShown);
  const hasTimeline =
    mode === 'timeline' && (isTimelineDrawnAhead || (isCurrent && isTimelineShown));

  // A screen reader scrolls the list itself, so the list must end where the visible panel does.
  const hiddenHeight = isScreenReaderEnabled
    ? (EXPANDED_FRACTION - SNAP_FRACTIONS[snapIndex]) * areaHeight
    : 0;
  const contentProps = { dayKey, motion, hasOwnScrolling: isScreenReaderEnabled };
  const layerProps = {
    fraction,
    style: [StyleSheet.absoluteFill, { backgroundColor: colors.background }],
  };

  function revealFocusedRow({ nativeEvent }) {
    if (nativeEvent.key !== 'Tab' || snapIndex === EXPANDED_INDEX) return;
    dispatch(setExpandedMode('list'));
    motion.snapToIndex(EXPANDED_INDEX);
  }

  return (
    <View style={[contentStyles.fill, contentStyles.column]}>
      <MovingView
        isInactive={isTimelineShown || isLineShown}
        onKeyUp={revealFocusedRow}
        style={[contentStyles.fill, { marginBottom: hiddenHeight }]}
      >
        <DayAgenda
          items={items}
          nextIndex={nextIndex}
          isHoliday={day.holidays.length > 0}
          isCollapsed={isCollapsed}
          fadesLaterItems={collapsedRowCount === 1 && !isScreenReaderEnabled}
          isLinked={isCurrent && mode === 'list'}
          {...contentProps}
        />
      </MovingView>
      {!hasRoomForRow && (
        <FadingView isInactive={!isLineShown} {...COLLAPSED_FADE} {...layerProps}>
          {items.length > 0 && (
            <AgendaItem item={items[nextIndex]} dayKey={dayKey} Row={CompactRow} />
          )}
        </FadingView>
      )}
      {hasTimeline && (
        <FadingView isInactive={!isTimelineShown} {...TIMELINE_FADE} {...layerProps}>
          <DayTimeline day={day} isLinked={isCurrent} {...contentProps} />
        </FadingView>
      )}
    </View>
  );
});
