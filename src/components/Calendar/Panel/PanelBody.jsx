import { findNextItem, listAgendaItems } from '@larkway/domain/calendarDays';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { selectSnapIndex, setExpandedMode } from '../../../store/calendar/view.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { FadingView } from '../FadingView.jsx';
import {
  COLLAPSED_FRACTION,
  COLLAPSED_INDEX,
  EXPANDED_FRACTION,
  EXPANDED_INDEX,
  LOW_FADE_FRACTION,
  SNAP_FRACTIONS,
} from '../geometry.js';
import { MovingView } from '../MovingView.jsx';
import { DayTimeline } from '../Timeline/DayTimeline.jsx';
import { useClockSelector } from '../useClockSelector.js';
import { useSettledValue } from '../useSettledValue.js';
import { AgendaItem } from './AgendaItem.jsx';
import { DayAgenda } from './DayAgenda.jsx';
import { NextItemLine } from './NextItemLine.jsx';

const TIMELINE_FADE = { hiddenAt: 0.64, shownAt: 0.76 };
const LINE_FADE = { hiddenAt: LOW_FADE_FRACTION, shownAt: COLLAPSED_FRACTION };
const AGENDA_ROW_HEIGHT = 66;

/**
 * The day's list, under the layers that fade in with the panel's height: the timeline as it rises,
 * and the next item's line as it collapses on a small screen.
 */
export function PanelBody({ dayKey, day, mode, motion, headerHeight, isScreenReaderEnabled }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const dispatch = useDispatch();
  const snapIndex = useSelector(selectSnapIndex);
  const items = useMemo(() => listAgendaItems(day), [day]);
  const nextIndex = useClockSelector((now) => items.indexOf(findNextItem(items, now)));
  const { fraction, areaHeight } = motion;

  const hasRoomForRow =
    COLLAPSED_FRACTION * areaHeight - headerHeight >= AGENDA_ROW_HEIGHT * fontScale;
  const isLineShown = !hasRoomForRow && snapIndex === COLLAPSED_INDEX;
  const isTimelineShown = mode === 'timeline' && snapIndex === EXPANDED_INDEX;
  const dayProps = useMemo(() => ({ dayKey, day }), [dayKey, day]);
  const settledDayProps = useSettledValue(dayProps);
  const timelineProps = isTimelineShown ? dayProps : settledDayProps;

  // A screen reader scrolls the list itself, so the list must end where the visible panel does.
  const hiddenHeight = isScreenReaderEnabled
    ? (EXPANDED_FRACTION - SNAP_FRACTIONS[snapIndex]) * areaHeight
    : 0;
  const scrollProps = { motion, hasOwnScrolling: isScreenReaderEnabled };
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
    <View style={contentStyles.fill}>
      <MovingView
        isInactive={isTimelineShown || isLineShown}
        onKeyUp={revealFocusedRow}
        style={[contentStyles.fill, { marginBottom: hiddenHeight }]}
      >
        <DayAgenda
          dayKey={dayKey}
          items={items}
          nextIndex={nextIndex}
          isHoliday={day.holidays.length > 0}
          isLinked={mode === 'list'}
          {...scrollProps}
        />
      </MovingView>
      {!hasRoomForRow && (
        <FadingView isInactive={!isLineShown} {...LINE_FADE} {...layerProps}>
          {items.length > 0 && (
            <AgendaItem item={items[nextIndex]} dayKey={dayKey} Row={NextItemLine} />
          )}
        </FadingView>
      )}
      {mode === 'timeline' && timelineProps && (
        <FadingView isInactive={!isTimelineShown} {...TIMELINE_FADE} {...layerProps}>
          <DayTimeline {...timelineProps} {...scrollProps} />
        </FadingView>
      )}
    </View>
  );
}
