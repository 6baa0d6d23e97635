import {
  getFirstBusyHour,
  getHour,
  HOURS_PER_DAY,
  layOutTimeline,
} from '@larkway/domain/calendarTimeline';
import { getWallClock } from '@larkway/domain/time';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Button } from '../../Controls/Button.jsx';
import { EXPANDED_FRACTION } from '../geometry.js';
import { PanelScrollView } from '../Panel/PanelScrollView.jsx';
import { useGuardedPress } from '../pressGuard.js';
import { MAX_FIXED_FONT_SCALE } from '../textFit.js';
import { useClockSelector } from '../useClockSelector.js';
import { getBlockStyle } from './blockStyle.js';
import { HourSlots } from './HourSlots.jsx';
import { NowLine } from './NowLine.jsx';
import { PinnedDeadlines } from './PinnedDeadlines.jsx';
import { TimelineEvent } from './TimelineEvent.jsx';

const HOUR_HEIGHT = 60;
const LABEL_WIDTH = 60;

/** Empty early hours are left out, so that raising the panel shows the day's events unscrolled. */
export const DayTimeline = memo(function DayTimeline({
  dayKey,
  day,
  motion,
  isLinked,
  hasOwnScrolling,
}) {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const hourHeight = HOUR_HEIGHT * Math.max(1, fontScale);
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_FIXED_FONT_SCALE);
  const eventsWidth = Math.min(width, MAX_CONTENT_WIDTH) - labelWidth;
  const blocks = useMemo(
    () => layOutTimeline(day.events, dayKey, timeZone),
    [day, dayKey, timeZone]
  );
  const currentHour = useClockSelector((now) => {
    const wallClock = getWallClock(now, timeZone);
    return wallClock.dayKey === dayKey ? getHour(wallClock.minuteOfDay) : null;
  });
  const [fullDayKey, setFullDayKey] = useState(null);
  const showEarlierHours = useGuardedPress(() => setFullDayKey(dayKey));
  // A later start would leave the bottom of the panel blank.
  const visibleHourCount = Math.floor((EXPANDED_FRACTION * motion.areaHeight) / hourHeight);
  const maxFirstHour = fullDayKey === dayKey ? 0 : Math.max(0, HOURS_PER_DAY - visibleHourCount);
  const firstHour = Math.min(
    getFirstBusyHour(day.events, dayKey, timeZone),
    currentHour ?? Infinity,
    maxFirstHour
  );

  return (
    <>
      <PinnedDeadlines deadlines={day.deadlines} />
      <PanelScrollView
        testID="panel-timeline"
        isLinked={isLinked}
        motion={motion}
        scrollEnabled={hasOwnScrolling}
      >
        {firstHour > 0 && (
          <Button
            variant="text"
            icon="chevron-up"
            label={t('screens.calendar.earlierHours')}
            onPress={showEarlierHours}
            style={styles.earlierButton}
          />
        )}
        <View style={[styles.hours, { paddingBottom: hourHeight + SPACING.lg }]}>
          <HourSlots
            dayKey={dayKey}
            firstHour={firstHour}
            hourHeight={hourHeight}
            labelWidth={labelWidth}
          />
          <View style={[styles.events, { left: labelWidth }]}>
            {blocks.map((block) => (
              <TimelineEvent
                key={block.entry.id}
                block={block}
                dayKey={dayKey}
                unscaledWidth={eventsWidth / block.columnCount / fontScale}
                style={getBlockStyle(block, hourHeight, firstHour)}
              />
            ))}
            {currentHour !== null && <NowLine hourHeight={hourHeight} firstHour={firstHour} />}
          </View>
        </View>
      </PanelScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  earlierButton: { alignSelf: 'center', marginBottom: -SPACING.md },
  hours: { marginTop: SPACING.md, marginRight: SPACING.md },
  events: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
